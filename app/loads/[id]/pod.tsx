import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryPlaceholder } from '@/components/core/QueryPlaceholder';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { RouteLoad } from '@/components/loads/RouteLoad';
import { PodCapture } from '@/components/pod/PodCapture';
import { useLoad } from '@/hooks/useLoads';
import { usePodDrafts } from '@/hooks/usePodDrafts';

export default function PodRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const draftsQuery = usePodDrafts();
  const draft = draftsQuery.data?.find(({ load }) => load.id === id);
  // Photos already taken can still be confirmed after the load is taken from this driver.
  const load = useLoad(id).data ?? draft?.load;

  if (!draftsQuery.data) {
    return (
      <Screen header={<ScreenHeader title="Proof of delivery" />}>
        <QueryPlaceholder query={draftsQuery} />
      </Screen>
    );
  }
  if (load) return <PodCapture load={load} pages={draft?.pages ?? []} />;
  return <RouteLoad>{(routeLoad) => <PodCapture load={routeLoad} pages={[]} />}</RouteLoad>;
}
