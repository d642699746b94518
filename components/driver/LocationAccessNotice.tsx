import type { ReactElement } from 'react';

import { Notice } from '@/components/core/Notice';
import { useChangeLocationAccess } from '@/hooks/usePermissions';
import { useMember } from '@/hooks/useSession';
import { useSharingState } from '@/hooks/useTracking';
import { ALWAYS_OPTION_LABEL } from '@/lib/tracking/locationDisclosure';
import type { LocationAccess } from '@/services/location';

const MESSAGE_BY_ACCESS: Record<Exclude<LocationAccess, 'always'>, string> = {
  services_off: "Location is off on this phone, so dispatch can't see your truck.",
  denied: "Location is off for Dockmile, so dispatch can't see your truck.",
  undetermined: 'Allow location, and your status updates by itself.',
  approximate:
    "Your location is approximate, so arrivals aren't detected. Turn on precise location.",
  foreground: `Location is allowed only while using the app, so sharing can stop when it's closed. Choose “${ALWAYS_OPTION_LABEL}”.`,
};

/** Says what limits the tracking of an in-transit load, and leads to the fix. */
export function LocationAccessNotice(): ReactElement | null {
  const { tracker } = useMember();
  const { access, hasFailed } = useSharingState();
  const changeAccess = useChangeLocationAccess();

  if (hasFailed) {
    return (
      <Notice
        tone="error"
        icon="location-off"
        message="Location sharing didn't start."
        action={{ label: 'Try again', onPress: () => tracker.sharing.refreshUpdates() }}
      />
    );
  }
  if (access === null || access === 'always') return null;
  const label = access === 'undetermined' ? 'Allow location' : 'Location settings';
  return (
    <Notice
      tone="gold"
      icon="location-off"
      message={MESSAGE_BY_ACCESS[access]}
      action={{ label, onPress: changeAccess }}
    />
  );
}
