import type { Load, LoadDriver } from '@dockmile/domain/load';
import { isTrackable } from '@dockmile/domain/trackingLink';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';
import { CallButton } from '@/components/core/CallButton';
import { ListRow } from '@/components/core/ListRow';
import { ListSection } from '@/components/core/ListSection';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useMember } from '@/hooks/useSession';

interface DispatchSectionProps {
  load: Load;
  onRevokeLink: () => Promise<void>;
}

/** The load's driver and its tracking link. */
export function DispatchSection({ load, onRevokeLink }: DispatchSectionProps): ReactElement | null {
  const { user } = useMember();
  const now = useCurrentTime();
  const { driver, status } = load;
  const hasActiveLink = load.trackingActive && isTrackable(load, now);
  const isOwnActiveLoad =
    driver?.id === user.id && (status === 'dispatched' || status === 'in_transit');
  if (!driver && !hasActiveLink) return null;

  return (
    <ListSection>
      {driver && (
        <ListRow
          icon="person"
          label={driver.name}
          description={describeDriver(load, driver)}
          accessory={
            driver.id !== user.id &&
            driver.phone !== null && <CallButton name={driver.name} phone={driver.phone} />
          }
        />
      )}
      {isOwnActiveLoad && (
        <ListRow
          icon="navigation"
          tone="gold"
          label="Open driver view"
          description={
            status === 'dispatched' ? 'Accept this load' : 'Navigate and capture the POD'
          }
          onPress={() => router.navigate(`/loads/${load.id}/drive`)}
        />
      )}
      {hasActiveLink && (
        <ListRow
          icon="link"
          tone="success"
          label="Tracking link"
          description="Active"
          accessory={<Button isCompact variant="secondary" label="Revoke" onPress={onRevokeLink} />}
        />
      )}
    </ListSection>
  );
}

function describeDriver({ status }: Load, { truckNumber }: LoadDriver): string {
  const truck = truckNumber ? `Truck ${truckNumber}` : 'Driver';
  return status === 'dispatched' ? `${truck} · Not accepted yet` : truck;
}
