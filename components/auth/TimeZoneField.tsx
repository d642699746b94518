import type { ReactElement } from 'react';

import { SelectField } from '@/components/core/SelectField';
import { chooseOption } from '@/store/dialogStore';

const LABEL_BY_TIME_ZONE: Record<string, string> = {
  'America/New_York': 'Eastern Time',
  'America/Chicago': 'Central Time',
  'America/Denver': 'Mountain Time',
  'America/Phoenix': 'Arizona Time',
  'America/Los_Angeles': 'Pacific Time',
  'America/Anchorage': 'Alaska Time',
  'Pacific/Honolulu': 'Hawaii Time',
};

interface TimeZoneFieldProps {
  value: string;
  errorMessage?: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneField({ value, errorMessage, onChange }: TimeZoneFieldProps): ReactElement {
  async function chooseTimeZone(): Promise<void> {
    const timeZone = await chooseOption({
      title: 'Time zone',
      options: Object.entries(LABEL_BY_TIME_ZONE).map(([zone, label]) => ({
        value: zone,
        label,
        icon: zone === value ? 'check' : 'schedule',
      })),
    });
    if (timeZone) onChange(timeZone);
  }

  return (
    <SelectField
      label="Time zone"
      hint="Sets the dates on invoices and revenue."
      valueText={getTimeZoneLabel(value)}
      errorMessage={errorMessage}
      onPress={chooseTimeZone}
    />
  );
}

function getTimeZoneLabel(timeZone: string): string {
  const cityName = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return LABEL_BY_TIME_ZONE[timeZone] ?? `${cityName} Time`;
}
