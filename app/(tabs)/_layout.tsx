import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { createTabOptions, useTabBarOptions } from '@/components/navigation/tabOptions';
import { useMyLoads } from '@/hooks/useLoads';
import { useCaptureRecovery } from '@/hooks/usePodDrafts';
import { useMember } from '@/hooks/useSession';
import { useNotificationNavigation } from '@/hooks/useTracking';

export default function TabsLayout(): ReactElement {
  const { user } = useMember();
  const dispatchedCount = useMyLoads().data?.filter((load) => load.status === 'dispatched').length;
  const isAdmin = user.role === 'admin';
  useNotificationNavigation();
  useCaptureRecovery();
  return (
    <Tabs screenOptions={useTabBarOptions()}>
      <Tabs.Protected guard={isAdmin} redirectTo="my-loads">
        <Tabs.Screen name="index" options={createTabOptions('Loads', 'view-agenda')} />
      </Tabs.Protected>
      <Tabs.Protected guard={user.hasDriverRole} redirectTo="index">
        <Tabs.Screen
          name="my-loads"
          options={createTabOptions('My Loads', 'local-shipping', dispatchedCount)}
        />
      </Tabs.Protected>
      <Tabs.Protected guard={isAdmin} redirectTo="my-loads">
        <Tabs.Screen name="map" options={createTabOptions('Map', 'map')} />
        <Tabs.Screen name="revenue" options={createTabOptions('Revenue', 'payments')} />
        <Tabs.Screen name="drivers" options={createTabOptions('Drivers', 'groups')} />
      </Tabs.Protected>
      <Tabs.Protected guard={!isAdmin} redirectTo="index">
        <Tabs.Screen name="driver-settings" options={createTabOptions('Settings', 'settings')} />
      </Tabs.Protected>
    </Tabs>
  );
}
