import { MAX_PAGE_COUNT } from '@dockmile/domain/document';
import { getLoadLabel } from '@dockmile/domain/load';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/core/Button';
import { IconButton } from '@/components/core/IconButton';
import { Row } from '@/components/core/Row';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { Text } from '@/components/core/Text';
import { useServices } from '@/hooks/useAppRuntime';
import { usePodDraftActions } from '@/hooks/usePodDrafts';
import { goBack } from '@/lib/navigation';
import type { DurablePage, WriteTarget } from '@/lib/sync/writeQueue';
import { confirmAction } from '@/store/dialogStore';
import { showToast } from '@/store/toastStore';

import { PodInstructions } from './PodInstructions';
import { PodPageCard } from './PodPageCard';

const STORED_FILE_LABEL = 'Choose a photo or file';

interface PodCaptureProps {
  load: WriteTarget;
  pages: DurablePage[];
}

export function PodCapture({ load, pages }: PodCaptureProps): ReactElement {
  const { haptics } = useServices();
  const { isCapturing, capturePage, removePage, confirmDraft } = usePodDraftActions(load);
  const takePhoto = (): Promise<boolean> => capturePage('camera', pages.length);
  const chooseStoredFile = (): Promise<boolean> => capturePage('stored', pages.length);

  async function confirmPod(): Promise<void> {
    if (!(await confirmDraft())) return;
    haptics.playSuccess();
    showToast('POD saved', 'success');
    goBack();
  }

  async function confirmRemoval(page: DurablePage): Promise<void> {
    if (isCapturing) return;
    const isConfirmed = await confirmAction({
      title: 'Remove this page?',
      message: "It hasn't been sent, and you can't get it back.",
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await removePage(page);
  }

  const header = <ScreenHeader title="Proof of delivery" subtitle={`Load ${getLoadLabel(load)}`} />;
  if (pages.length === 0) {
    const captureButtons = (
      <>
        <Button label="Take a photo" icon="photo-camera" onPress={takePhoto} />
        <Button isCompact label={STORED_FILE_LABEL} variant="text" onPress={chooseStoredFile} />
      </>
    );
    return (
      <Screen header={header} footer={captureButtons}>
        <PodInstructions />
      </Screen>
    );
  }

  const reviewButtons = (
    <>
      {pages.length < MAX_PAGE_COUNT && (
        <Row>
          <Button
            isCompact
            label="Add page"
            variant="secondary"
            icon="add-a-photo"
            style={styles.addButton}
            onPress={takePhoto}
          />
          <IconButton icon="photo-library" label={STORED_FILE_LABEL} onPress={chooseStoredFile} />
        </Row>
      )}
      <Button label="Confirm POD" icon="check" isDisabled={isCapturing} onPress={confirmPod} />
    </>
  );
  const pageCards = pages.map((page, index) => (
    <PodPageCard
      key={page.id}
      page={page}
      pageNumber={index + 1}
      pageCount={pages.length}
      onRetake={() => capturePage('camera', index)}
      onRemove={() => confirmRemoval(page)}
    />
  ));
  return (
    <Screen header={header} footer={reviewButtons}>
      <Text variant="small" color="textSecondary">
        Is the signature readable? Tap to zoom.
      </Text>
      {/* The page just taken comes first, where it is reviewed without scrolling. */}
      {pageCards.reverse()}
    </Screen>
  );
}

const styles = StyleSheet.create({ addButton: { flex: 1 } });
