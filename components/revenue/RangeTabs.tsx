import type { ReactElement } from 'react';

import { ChipTabs } from '@/components/core/ChipTabs';
import { getDeviceDate } from '@/lib/formatDates';
import {
  listPresetOptions,
  type RangePreset,
  type RangeSelection,
} from '@/lib/revenue/rangePresets';

interface RangeTabsProps {
  today: string;
  selection: RangeSelection;
  onSelectPreset: (preset: RangePreset) => void;
  onEditCustomRange: () => void;
}

const CUSTOM_TAB = { value: 'custom', label: 'Custom' } as const;

export function RangeTabs({
  today,
  selection,
  onSelectPreset,
  onEditCustomRange,
}: RangeTabsProps): ReactElement {
  const presetTabs = listPresetOptions(today, getDeviceDate());
  return (
    <ChipTabs<RangePreset | 'custom'>
      tabs={[...presetTabs, CUSTOM_TAB]}
      selectedValue={typeof selection === 'string' ? selection : 'custom'}
      onSelect={(value) => (value === 'custom' ? onEditCustomRange() : onSelectPreset(value))}
    />
  );
}
