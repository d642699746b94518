import { getLoadLabel, type LoadDriver } from '@dockmile/domain/load';
import { getProgressLabel } from '@dockmile/domain/statusLabels';
import type { TeamMember } from '@dockmile/domain/team';

import type { OptionRequest } from '@/store/dialogStore';

/** The active drivers other than `assignedDriverId`, with the available ones first. */
export function listDriverOptions(
  members: readonly TeamMember[],
  assignedDriverId: string | null,
): OptionRequest<LoadDriver>['options'] {
  const drivers = members.filter(
    (member) => member.active && member.hasDriverRole && member.id !== assignedDriverId,
  );
  return [
    ...drivers.filter((driver) => !driver.currentLoad),
    ...drivers.filter((driver) => driver.currentLoad),
  ].map(({ id, name, phone, truckNumber, currentLoad }) => {
    const availability = currentLoad
      ? `Busy\n${getLoadLabel(currentLoad)} · ${getProgressLabel(currentLoad)}`
      : 'Available';
    return {
      value: { id, name, phone, truckNumber },
      icon: currentLoad ? 'local-shipping' : 'person',
      label: name,
      description: truckNumber ? `Truck ${truckNumber} · ${availability}` : availability,
    };
  });
}
