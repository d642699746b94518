import type { ReactElement } from 'react';

import { TabScreen } from '@/components/navigation/TabScreen';

export default function DriversRoute(): ReactElement {
  return <TabScreen title="Drivers">{null}</TabScreen>;
}
