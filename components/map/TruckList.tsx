import type { Load } from '@dockmile/domain/load';
import type { ReactElement } from 'react';

import { QueryList } from '@/components/core/QueryList';
import type { QueryView } from '@/hooks/queryView';

import { NoTrucksState } from './NoTrucksState';
import { TruckCard } from './TruckCard';

export function TruckList({ query }: { query: QueryView<Load[]> }): ReactElement {
  return (
    <QueryList
      query={query}
      renderItem={(load) => <TruckCard load={load} />}
      emptyState={<NoTrucksState />}
    />
  );
}
