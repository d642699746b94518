import type { LoadStatus } from '@dockmile/domain/status';
import { STATUS_LABELS } from '@dockmile/domain/statusLabels';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/core/EmptyState';
import type { IconName } from '@/constants/icons';
import type { BoardFilter, StatusCounts } from '@/lib/board/boardQuery';

const EMPTY_TAB_BY_STATUS: Record<LoadStatus, { icon: IconName; title: string; message: string }> =
  {
    new: {
      icon: 'inventory-2',
      title: 'No new loads',
      message: 'Nothing is waiting for a driver.',
    },
    dispatched: {
      icon: 'assignment-ind',
      title: 'No dispatched loads',
      message: 'An assigned load waits here until its driver accepts it.',
    },
    in_transit: {
      icon: 'local-shipping',
      title: 'No loads in transit',
      message: 'A load moves here when its driver accepts it.',
    },
    delivered: {
      icon: 'task-alt',
      title: 'No loads waiting for payment',
      message: 'A load moves here with its POD, ready to invoice.',
    },
    paid: {
      icon: 'payments',
      title: 'No paid loads',
      message: 'A load moves here when you mark it paid.',
    },
    cancelled: {
      icon: 'block',
      title: 'No cancelled loads',
      message: 'A load that you cancel is kept here.',
    },
  };

interface BoardEmptyStateProps {
  filter: BoardFilter;
  countsByStatus: StatusCounts | undefined;
}

export function BoardEmptyState({
  filter: { status, searchText },
  countsByStatus,
}: BoardEmptyStateProps): ReactElement {
  const hasLoadsInOtherTabs = Object.values(countsByStatus ?? {}).some(Boolean);

  if (searchText !== '') {
    return hasLoadsInOtherTabs ? (
      <EmptyState
        icon="search"
        tone="neutral"
        title={`No matches under ${STATUS_LABELS[status]}`}
      />
    ) : (
      <EmptyState
        icon="search-off"
        tone="neutral"
        title="No matching loads"
        message="Try a broker, load number, city or driver."
      />
    );
  }
  if (!hasLoadsInOtherTabs) {
    return (
      <EmptyState icon="inventory-2" title="No loads yet — scan a rate con or add one">
        <AddLoadButtons />
      </EmptyState>
    );
  }
  return (
    <EmptyState {...EMPTY_TAB_BY_STATUS[status]}>
      {status === 'new' && <AddLoadButtons />}
    </EmptyState>
  );
}

function AddLoadButtons(): ReactElement {
  return (
    <>
      <Button
        icon="document-scanner"
        label="Scan a rate con"
        onPress={() => router.navigate('/loads/scan')}
      />
      <Button variant="text" label="Add by hand" onPress={() => router.navigate('/loads/new')} />
    </>
  );
}
