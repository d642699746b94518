import type { ReactElement } from 'react';

import { TabScreen } from '@/components/navigation/TabScreen';

export default function RevenueRoute(): ReactElement {
  return <TabScreen title="Revenue">{null}</TabScreen>;
}
