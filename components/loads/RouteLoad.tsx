import type { Load } from '@dockmile/domain/load';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/core/EmptyState';
import { QueryPlaceholder } from '@/components/core/QueryPlaceholder';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { useLoad } from '@/hooks/useLoads';
import { goBack } from '@/lib/navigation';

interface RouteLoadProps {
  children: (load: Load, refetchLoad: () => Promise<unknown>) => ReactElement;
}

/** Renders `children` with the load that the route's `id` names, or the reason that there is none. */
export function RouteLoad({ children }: RouteLoadProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLoad(id);
  if (query.data) return children(query.data, query.refetch);

  return (
    <Screen header={<ScreenHeader title="Load" />}>
      {query.data === null ? (
        <EmptyState
          icon="search-off"
          tone="neutral"
          title="This load isn't available"
          message="It was deleted, or is no longer assigned to you."
        >
          <Button label="Go back" variant="secondary" onPress={goBack} />
        </EmptyState>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}
