import type { ReactElement } from 'react';

import { QueryPlaceholder } from '@/components/core/QueryPlaceholder';
import { ScrollContent } from '@/components/core/ScrollContent';
import { MyLoadList } from '@/components/driver/MyLoadList';
import { TabScreen } from '@/components/navigation/TabScreen';
import { useMyLoads } from '@/hooks/useLoads';

export default function MyLoadsRoute(): ReactElement {
  const query = useMyLoads();
  return (
    <TabScreen title="My Loads">
      <ScrollContent onRefresh={query.refetch}>
        {query.data ? <MyLoadList loads={query.data} /> : <QueryPlaceholder query={query} />}
      </ScrollContent>
    </TabScreen>
  );
}
