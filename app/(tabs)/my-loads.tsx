import type { ReactElement } from 'react';

import { TabScreen } from '@/components/navigation/TabScreen';

export default function MyLoadsRoute(): ReactElement {
  return <TabScreen title="My Loads">{null}</TabScreen>;
}
