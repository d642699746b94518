import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useSessionState } from '@/hooks/useSession';
import type { SessionState } from '@/lib/session/sessionManager';

export function RootStack(): ReactElement {
  const homeRoute = getHomeRoute(useSessionState());
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={homeRoute === '(tabs)'} redirectTo={homeRoute}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="loads" />
        <Stack.Screen name="settings" />
      </Stack.Protected>
      <Stack.Protected guard={homeRoute === '(setup)'} redirectTo={homeRoute}>
        <Stack.Screen name="(setup)" />
      </Stack.Protected>
      <Stack.Protected guard={homeRoute === '(auth)/sign-in'} redirectTo={homeRoute}>
        <Stack.Screen name="(auth)/sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

function getHomeRoute({ session, member }: SessionState): '(tabs)' | '(setup)' | '(auth)/sign-in' {
  if (member) return '(tabs)';
  return session ? '(setup)' : '(auth)/sign-in';
}
