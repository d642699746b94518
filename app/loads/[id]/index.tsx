import type { ReactElement } from 'react';

import { LoadDetail } from '@/components/loadDetail/LoadDetail';
import { RouteLoad } from '@/components/loads/RouteLoad';
import { AdminOnly } from '@/components/navigation/AdminOnly';

export default function LoadDetailRoute(): ReactElement {
  return (
    <AdminOnly>
      <RouteLoad>
        {(load, refetchLoad) => <LoadDetail load={load} onRefresh={refetchLoad} />}
      </RouteLoad>
    </AdminOnly>
  );
}
