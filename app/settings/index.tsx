import type { ReactElement } from 'react';

import { ListRow } from '@/components/core/ListRow';
import { ListSection } from '@/components/core/ListSection';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { useSignOut } from '@/hooks/useSignOut';

export default function SettingsRoute(): ReactElement {
  const signOut = useSignOut();
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ListSection title="Account">
        <ListRow icon="logout" label="Sign out" onPress={signOut} />
      </ListSection>
    </Screen>
  );
}
