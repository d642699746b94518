import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { EmptyState } from '@/components/core/EmptyState';
import { Notice } from '@/components/core/Notice';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { RefusedDocument } from '@/components/documents/RefusedDocument';
import { PodDraftBanners } from '@/components/sync/PodDraftBanners';
import { SignedOutWorkNotice } from '@/components/sync/SignedOutWorkNotice';
import { WaitingLoadCard } from '@/components/sync/WaitingLoadCard';
import { usePodDrafts } from '@/hooks/usePodDrafts';
import { useMember } from '@/hooks/useSession';
import { useQueueItems } from '@/hooks/useWriteQueue';
import { listRefusedItems } from '@/lib/sync/queueItem';
import { useConnectionStore } from '@/store/connectionStore';
import { showToast } from '@/store/toastStore';

export default function UnsentRoute(): ReactElement {
  const { writeQueue } = useMember();
  const isOffline = useConnectionStore((state) => state.isOffline);
  const items = useQueueItems();
  const hasPodDraft = Boolean(usePodDrafts().data?.length);
  const waitingItems = items.filter((item) => !item.refusalCode);
  const labelByLoadId = new Map(waitingItems.map((item) => [item.loadId, item.loadLabel]));

  async function sendNow(): Promise<void> {
    await writeQueue.sender.forceFlush();
    if (writeQueue.storage.getItems().some((item) => !item.refusalCode)) {
      showToast("Couldn't send everything yet. Dockmile keeps trying.");
    }
  }

  return (
    <Screen
      header={<ScreenHeader title="Unsent work" />}
      footer={waitingItems.length > 0 && <Button label="Send now" onPress={sendNow} />}
    >
      <SignedOutWorkNotice />
      <PodDraftBanners />
      {listRefusedItems(items).map((item) => (
        <Card key={item.idempotencyKey}>
          <RefusedDocument item={item} />
        </Card>
      ))}
      {waitingItems.length > 0 && isOffline && (
        <Notice
          tone="neutral"
          icon="cloud-off"
          message="Saved on this phone, and sent by itself when you have signal."
        />
      )}
      {[...labelByLoadId].map(([loadId, loadLabel]) => (
        <WaitingLoadCard
          key={loadId}
          loadLabel={loadLabel}
          items={waitingItems.filter((item) => item.loadId === loadId)}
        />
      ))}
      {items.length === 0 && !hasPodDraft && (
        <EmptyState
          icon="cloud-done"
          tone="success"
          title="Everything is sent"
          message="Photos and updates wait here while you have no signal."
        />
      )}
    </Screen>
  );
}
