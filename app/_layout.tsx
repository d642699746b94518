import type { ReactElement } from 'react';

import { AppProviders } from '@/components/navigation/AppProviders';
import { RootStack } from '@/components/navigation/RootStack';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
