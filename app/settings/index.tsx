import type { ReactElement } from 'react';

import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { SettingsSections } from '@/components/settings/SettingsSections';
import { useSessionRefresh } from '@/hooks/useSettings';

export default function SettingsRoute(): ReactElement {
  const refreshSession = useSessionRefresh();
  return (
    <Screen header={<ScreenHeader title="Settings" />} onRefresh={refreshSession}>
      <SettingsSections />
    </Screen>
  );
}
