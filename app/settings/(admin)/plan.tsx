import type { ReactElement } from 'react';

import { QueryPlaceholder } from '@/components/core/QueryPlaceholder';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { PlanChooser } from '@/components/plans/PlanChooser';
import { usePlanOverview } from '@/hooks/useBilling';

export default function PlanRoute(): ReactElement {
  const overview = usePlanOverview();
  const header = <ScreenHeader title="Plan" />;
  if (overview.data) {
    return <PlanChooser {...overview.data} header={header} onRefresh={overview.refetch} />;
  }
  return (
    <Screen header={header}>
      <QueryPlaceholder query={overview} />
    </Screen>
  );
}
