import type { ReactElement } from 'react';

import { hasErrorCode } from '@/apis/errors';
import { SwitchRow } from '@/components/core/SwitchRow';
import { useMember } from '@/hooks/useSession';
import { useUpdateProfile } from '@/hooks/useSettings';
import { showTeamError } from '@/lib/team/showTeamError';
import { showToast } from '@/store/toastStore';

export function DriverRoleSwitch(): ReactElement {
  const { user } = useMember();
  const { mutate: updateProfile, isPending, variables } = useUpdateProfile();
  const pendingValue = isPending ? variables.hasDriverRole : undefined;
  return (
    <SwitchRow
      label="I also drive"
      description="Adds the My Loads tab, and uses one driver seat."
      value={pendingValue ?? user.hasDriverRole}
      isDisabled={isPending}
      onValueChange={(hasDriverRole) => updateProfile({ hasDriverRole }, { onError: showRefusal })}
    />
  );
}

function showRefusal(error: Error): void {
  if (hasErrorCode(error, 'driver_has_active_load')) {
    showToast('You have an active load. Deliver or unassign it first.', 'error');
  } else {
    void showTeamError(error);
  }
}
