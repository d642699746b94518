import type { ReactElement } from 'react';

import { TabScreen } from '@/components/navigation/TabScreen';

export default function MapRoute(): ReactElement {
  return <TabScreen title="Map">{null}</TabScreen>;
}
