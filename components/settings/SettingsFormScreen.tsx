import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/core/Button';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';

import { ConnectionNotice } from './ConnectionNotice';

interface SettingsFormScreenProps {
  title: string;
  onSubmit: () => Promise<void>;
  children: ReactNode;
}

export function SettingsFormScreen({
  title,
  onSubmit,
  children,
}: SettingsFormScreenProps): ReactElement {
  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={<Button label="Save" onPress={onSubmit} />}
    >
      <ConnectionNotice />
      {children}
    </Screen>
  );
}
