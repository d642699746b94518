import type { ReactElement } from 'react';

import { ListRow } from '@/components/core/ListRow';
import { ListSection } from '@/components/core/ListSection';
import { useChangeLocationAccess, useNotificationPermission } from '@/hooks/usePermissions';
import { useSharingState } from '@/hooks/useTracking';
import { showErrorToast } from '@/lib/errorMessages';
import type { LocationAccess } from '@/services/location';

const LABEL_BY_ACCESS: Record<LocationAccess, string> = {
  services_off: 'Off on this phone',
  denied: 'Not allowed',
  undetermined: 'Not set up yet',
  approximate: 'Approximate only',
  foreground: 'Only while using the app',
  always: 'Always. Shared only during a load.',
};

export function PermissionsSection(): ReactElement {
  const { access } = useSharingState();
  const changeAccess = useChangeLocationAccess();
  const { isAllowed, changePermission } = useNotificationPermission();
  return (
    <ListSection title="Permissions">
      <ListRow
        icon="my-location"
        label="Location"
        description={access ? LABEL_BY_ACCESS[access] : undefined}
        tone={access === 'always' ? 'success' : 'gold'}
        onPress={() => void changeAccess().catch(showErrorToast)}
      />
      <ListRow
        icon="notifications"
        label="Notifications"
        description={isAllowed ? 'On' : 'Off. You may miss arrival questions and cancellations.'}
        tone={isAllowed ? 'success' : 'gold'}
        onPress={() => void changePermission().catch(showErrorToast)}
      />
    </ListSection>
  );
}
