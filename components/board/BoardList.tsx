import type { LoadStatus } from '@dockmile/domain/status';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/core/Button';
import { QueryList } from '@/components/core/QueryList';
import { spacing } from '@/constants/theme';
import type { LoadBoard } from '@/hooks/useLoadBoard';
import type { BoardFilter } from '@/lib/board/boardQuery';

import { BoardEmptyState } from './BoardEmptyState';
import { BoardLoadCard } from './BoardLoadCard';
import { SearchSummary } from './SearchSummary';

interface BoardListProps {
  board: LoadBoard;
  filter: BoardFilter;
  onSelectStatus: (status: LoadStatus) => void;
}

export function BoardList({ board, filter, onSelectStatus }: BoardListProps): ReactElement {
  const searchSummary = (
    <SearchSummary board={board} openStatus={filter.status} onSelectStatus={onSelectStatus} />
  );
  const nextPageButton = (
    <View style={styles.footer}>
      <Button
        variant="text"
        label="Show older loads"
        isBusy={board.isLoadingNextPage}
        onPress={board.loadNextPage}
      />
    </View>
  );
  return (
    <QueryList
      query={board}
      renderItem={(load) => <BoardLoadCard load={load} />}
      header={filter.searchText === '' ? undefined : searchSummary}
      footer={board.hasNextPage ? nextPageButton : undefined}
      emptyState={<BoardEmptyState filter={filter} countsByStatus={board.countsByStatus} />}
      onEndReached={board.loadNextPage}
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingBottom: spacing.lg } });
