import type { ReactElement } from 'react';

import { AdminOnly } from '@/components/navigation/AdminOnly';
import { PlainStack } from '@/components/navigation/PlainStack';

export default function AdminSettingsLayout(): ReactElement {
  return (
    <AdminOnly>
      <PlainStack />
    </AdminOnly>
  );
}
