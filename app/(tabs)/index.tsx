import type { LoadStatus } from '@dockmile/domain/status';
import { type ReactElement, useState } from 'react';

import { BoardHeaderActions } from '@/components/board/BoardHeaderActions';
import { BoardList } from '@/components/board/BoardList';
import { StatusTabs } from '@/components/board/StatusTabs';
import { SearchField } from '@/components/core/SearchField';
import { TabScreen } from '@/components/navigation/TabScreen';
import { useLoadBoard } from '@/hooks/useLoadBoard';
import { useTeam } from '@/hooks/useTeam';

export default function LoadBoardRoute(): ReactElement {
  const [status, setStatus] = useState<LoadStatus>('new');
  const [typedText, setTypedText] = useState('');
  const filter = { status, searchText: typedText.trim() };
  const board = useLoadBoard(filter);
  // Keeps the driver list on the phone, so that a load can be assigned offline.
  useTeam();
  // A new key returns the list to its top when the tab changes, or a search starts or ends.
  const listKey = filter.searchText === '' ? status : `search:${status}`;

  return (
    <TabScreen
      title="Loads"
      actions={<BoardHeaderActions />}
      toolbar={
        <>
          <SearchField
            value={typedText}
            placeholder="Broker, load number, city or driver"
            onChangeText={setTypedText}
          />
          <StatusTabs countsByStatus={board.countsByStatus} status={status} onSelect={setStatus} />
        </>
      }
    >
      <BoardList key={listKey} board={board} filter={filter} onSelectStatus={setStatus} />
    </TabScreen>
  );
}
