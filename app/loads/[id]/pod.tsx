import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RouteLoad } from '@/components/loads/RouteLoad';
import { PodCapture } from '@/components/pod/PodCapture';
import { useLoad } from '@/hooks/useLoads';
import { usePodDrafts } from '@/hooks/usePodDrafts';

export default function PodRoute(): ReactElement | null {
  const { id } = useLocalSearchParams<{ id: string }>();
  const drafts = usePodDrafts();
  const draft = drafts?.find(({ load }) => load.id === id);
  // Photos already taken can still be confirmed after the load is taken from this driver.
  const load = useLoad(id).data ?? draft?.load;

  if (!drafts) return null;
  if (load) return <PodCapture load={load} pages={draft?.pages ?? []} />;
  return <RouteLoad>{(routeLoad) => <PodCapture load={routeLoad} pages={[]} />}</RouteLoad>;
}
