import type { ReactElement } from 'react';

import { ScrollContent } from '@/components/core/ScrollContent';
import { TabScreen } from '@/components/navigation/TabScreen';
import { SettingsSections } from '@/components/settings/SettingsSections';
import { useSessionRefresh } from '@/hooks/useSettings';

export default function DriverSettingsRoute(): ReactElement {
  const refreshSession = useSessionRefresh();
  return (
    <TabScreen title="Settings">
      <ScrollContent onRefresh={refreshSession}>
        <SettingsSections />
      </ScrollContent>
    </TabScreen>
  );
}
