import { getLoadLabel } from '@dockmile/domain/load';
import type { ReactElement } from 'react';

import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { LoadProgressStepper } from '@/components/loads/LoadProgressStepper';
import { RouteLoad } from '@/components/loads/RouteLoad';
import { StopTimeline } from '@/components/loads/StopTimeline';
import { AdminOnly } from '@/components/navigation/AdminOnly';

export default function LoadDetailRoute(): ReactElement {
  return (
    <AdminOnly>
      <RouteLoad>
        {(load, refetchLoad) => (
          <Screen
            header={
              <ScreenHeader title={`Load ${getLoadLabel(load)}`} subtitle={load.brokerName} />
            }
            onRefresh={refetchLoad}
          >
            <LoadProgressStepper load={load} />
            <StopTimeline load={load} />
          </Screen>
        )}
      </RouteLoad>
    </AdminOnly>
  );
}
