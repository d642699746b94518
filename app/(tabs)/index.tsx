import { LOAD_STATUSES, type LoadStatus } from '@dockmile/domain/status';
import { STATUS_LABELS } from '@dockmile/domain/statusLabels';
import { type ReactElement, useState } from 'react';

import { BoardLoadCard } from '@/components/board/BoardLoadCard';
import { ChipTabs } from '@/components/core/ChipTabs';
import { EmptyState } from '@/components/core/EmptyState';
import { QueryList } from '@/components/core/QueryList';
import { TabScreen } from '@/components/navigation/TabScreen';
import { useLoadBoard } from '@/hooks/useLoadBoard';

export default function LoadBoardRoute(): ReactElement {
  const [status, setStatus] = useState<LoadStatus>('new');
  const board = useLoadBoard(status);
  const tabs = LOAD_STATUSES.map((value) => ({
    value,
    label: STATUS_LABELS[value],
    count: board.countsByStatus?.[value],
  }));
  return (
    <TabScreen
      title="Loads"
      toolbar={<ChipTabs tabs={tabs} selectedValue={status} onSelect={setStatus} />}
    >
      <QueryList
        key={status}
        query={board}
        renderItem={(load) => <BoardLoadCard load={load} />}
        onEndReached={board.loadNextPage}
        emptyState={
          <EmptyState icon="inventory-2" title="No loads yet — scan a rate con or add one" />
        }
      />
    </TabScreen>
  );
}
