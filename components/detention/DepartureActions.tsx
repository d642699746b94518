import { getDepartureRange } from '@dockmile/domain/departure';
import type { Detention } from '@dockmile/domain/detention';
import type { Load } from '@dockmile/domain/load';
import { formatStopTime } from '@dockmile/domain/stopTimeFormat';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/core/Button';
import { Notice } from '@/components/core/Notice';
import { useSaveChanges } from '@/hooks/useWriteQueue';

import { DepartureSheet } from './DepartureSheet';

interface DepartureActionsProps {
  load: Load;
  detention: Detention;
  now: string;
}

/** Confirms or corrects the end of a stopped clock. */
export function DepartureActions({
  load,
  detention,
  now,
}: DepartureActionsProps): ReactElement | null {
  const saveChanges = useSaveChanges();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { stopKind, departure, needsConfirmation } = detention;
  const { utcOffsetMinutes, timeZoneAbbreviation } = load[stopKind];
  const range = getDepartureRange(load, stopKind, now);
  if (!departure || !range || utcOffsetMinutes === null) return null;
  const zone = { utcOffsetMinutes, timeZoneAbbreviation };

  async function saveDeparture(departedAt: string): Promise<void> {
    const input = { stopKind, departedAt };
    if (await saveChanges(load, { type: 'confirm_departure', input })) setIsSheetOpen(false);
  }

  return (
    <>
      {needsConfirmation && (
        <>
          <Notice
            tone="gold"
            icon="help-outline"
            message={`The truck was last seen here ${formatStopTime(departure.at, zone)}. Is that when it left?`}
          />
          <Button
            isCompact
            variant="secondary"
            label="Yes, it left then"
            onPress={() => saveDeparture(departure.at)}
          />
        </>
      )}
      <Button
        isCompact
        variant={needsConfirmation ? 'secondary' : 'text'}
        label={needsConfirmation ? 'No, enter the time' : `Correct ${stopKind} out time`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DepartureSheet
          title={`Departure from ${stopKind}`}
          initialDepartedAt={departure.at}
          range={range}
          zone={zone}
          onSave={saveDeparture}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
