import { getLoadLabel, type Load } from '@dockmile/domain/load';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/core/EmptyState';
import { ListRow } from '@/components/core/ListRow';
import { ListSection } from '@/components/core/ListSection';
import { SectionTitle } from '@/components/core/SectionTitle';
import { useQueueItems } from '@/hooks/useWriteQueue';
import { groupMyLoads } from '@/lib/myLoadSections';

import { LocationAccessNotice } from './LocationAccessNotice';
import { MyLoadCard } from './MyLoadCard';
import { WaitingUploadCard } from './WaitingUploadCard';

export function MyLoadList({ loads }: { loads: Load[] }): ReactElement {
  const { activeLoads, waitingUploads, recentDeliveries } = groupMyLoads(loads, useQueueItems());
  return (
    <>
      {activeLoads.some((load) => load.status === 'in_transit') && <LocationAccessNotice />}
      {activeLoads.map((load) => (
        <MyLoadCard key={load.id} load={load} />
      ))}
      {waitingUploads.length > 0 && <SectionTitle>Waiting to upload</SectionTitle>}
      {waitingUploads.map((upload) => (
        <WaitingUploadCard key={upload.loadId} upload={upload} />
      ))}
      {activeLoads.length === 0 && (
        <EmptyState
          icon="local-shipping"
          title="No loads right now"
          message="A load shows up here when it's dispatched to you."
        />
      )}
      {recentDeliveries.length > 0 && (
        <ListSection title="Recent deliveries">
          {recentDeliveries.map((load) => (
            <ListRow
              key={load.id}
              icon="check"
              tone="success"
              label={`Load ${getLoadLabel(load)}`}
              description={load.delivery.cityState ?? load.delivery.address}
              onPress={() => router.navigate(`/loads/${load.id}/drive`)}
            />
          ))}
        </ListSection>
      )}
    </>
  );
}
