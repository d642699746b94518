import type { ReactElement } from 'react';

import { DriveScreen } from '@/components/driver/DriveScreen';
import { RouteLoad } from '@/components/loads/RouteLoad';

export default function DriveRoute(): ReactElement {
  return (
    <RouteLoad>
      {(load, refetchLoad) => <DriveScreen load={load} onRefresh={refetchLoad} />}
    </RouteLoad>
  );
}
