import type { Load, LoadDriver } from '@dockmile/domain/load';
import { formatPhoneNumber } from '@dockmile/domain/phoneNumber';
import { formatPositionAge } from '@dockmile/domain/stopTimeFormat';
import { isTrackable } from '@dockmile/domain/trackingLink';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';
import { IconButton } from '@/components/core/IconButton';
import { ListRow } from '@/components/core/ListRow';
import { ListSection } from '@/components/core/ListSection';
import { useServices } from '@/hooks/useAppRuntime';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useMember } from '@/hooks/useSession';
import { showToast } from '@/store/toastStore';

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
          description={describeDriver(load, driver, now)}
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

function CallButton({ name, phone }: { name: string; phone: string }): ReactElement {
  const { system } = useServices();

  function callDriver(): void {
    system
      .openUrl(`tel:${phone}`)
      .catch(() => showToast(`The call didn't start. The number is ${formatPhoneNumber(phone)}.`));
  }

  return <IconButton icon="call" color="success" label={`Call ${name}`} onPress={callDriver} />;
}

function describeDriver(load: Load, { truckNumber }: LoadDriver, now: string): string {
  const truck = truckNumber ? `Truck ${truckNumber}` : 'Driver';
  if (load.status === 'dispatched') return `${truck} · Not accepted yet`;
  if (load.status !== 'in_transit') return truck;
  if (!load.lastPosition) return `${truck} · No position yet`;
  return `${truck} · GPS ${formatPositionAge(load.lastPosition.recordedAt, now)}`;
}
