import type { ReactElement } from 'react';

import { TabScreen } from '@/components/navigation/TabScreen';

export default function DriverSettingsRoute(): ReactElement {
  return <TabScreen title="Settings">{null}</TabScreen>;
}
