import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/core/Button';
import { Row } from '@/components/core/Row';
import { Text } from '@/components/core/Text';
import { spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useAppRuntime';
import { useMember } from '@/hooks/useSession';
import { describeDocumentRefusal } from '@/lib/sync/queueLabels';
import type { DocumentItem } from '@/lib/sync/queueItem';
import { confirmAction } from '@/store/dialogStore';

import { DocumentRow } from './DocumentRow';

/** A document that the server refused. Its file stays on the phone until the user decides. */
export function RefusedDocument({ item }: { item: DocumentItem }): ReactElement {
  const { files, sharing } = useServices();
  const { writeQueue } = useMember();
  const { input, fileName } = item.write;
  const uri = files.getDurableUri(fileName);

  async function discardDocument(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Discard this document?',
      message: "It was never sent, so this may be the only copy. You can't get it back.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) await writeQueue.discardDocument(item);
  }

  const buttonProps = { isCompact: true, style: styles.button };
  return (
    <View style={styles.container}>
      <DocumentRow document={input} uploadStatus="refused" caption={`Load ${item.loadLabel}`} />
      <Text variant="small" color="error">
        {describeDocumentRefusal(item.refusalCode)}
      </Text>
      <Row canWrap>
        <Button {...buttonProps} label="Retry" onPress={() => writeQueue.retryRefusedItem(item)} />
        <Button
          {...buttonProps}
          label="Share"
          variant="secondary"
          isDisabled={!files.hasFile(uri)}
          onPress={() => sharing.shareFile(uri, input.mime)}
        />
        <Button {...buttonProps} label="Discard" variant="destructive" onPress={discardDocument} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  button: { flexGrow: 1 },
});
