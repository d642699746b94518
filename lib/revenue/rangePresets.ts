import type { DateRange } from '@dockmile/domain/revenue';
import { getMonthEnd, getMonthStart, getWeekStart, shiftDate } from '@dockmile/domain/time';

import { formatDateRange } from './revenueText';

const RANGE_PRESETS = [
  'this_month',
  'last_month',
  'this_week',
  'last_week',
  'this_quarter',
  'last_quarter',
  'this_year',
  'last_year',
] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

export type RangeSelection = RangePreset | DateRange;

interface PresetDefinition {
  label: string;
  getPeriod: (date: string) => DateRange;
  isPrevious?: boolean;
}

const PRESET_DEFINITIONS: Record<RangePreset, PresetDefinition> = {
  this_month: { label: 'This month', getPeriod: getMonthRange },
  last_month: { label: 'Last month', getPeriod: getMonthRange, isPrevious: true },
  this_week: { label: 'This week', getPeriod: getWeekRange },
  last_week: { label: 'Last week', getPeriod: getWeekRange, isPrevious: true },
  this_quarter: { label: 'This quarter', getPeriod: getQuarterRange },
  last_quarter: { label: 'Last quarter', getPeriod: getQuarterRange, isPrevious: true },
  this_year: { label: 'This year', getPeriod: getYearRange },
  last_year: { label: 'Last year', getPeriod: getYearRange, isPrevious: true },
};

export function resolveSelection(selection: RangeSelection, today: string): DateRange {
  if (typeof selection !== 'string') return selection;
  const { getPeriod, isPrevious } = PRESET_DEFINITIONS[selection];
  const currentPeriod = getPeriod(today);
  return isPrevious ? getPeriod(shiftDate(currentPeriod.from, -1)) : currentPeriod;
}

/**
 * `today` can come from an old cached response. A preset that means other dates on `deviceDate` is
 * therefore labeled with its dates, so that December's figures never appear as "This month".
 */
export function listPresetOptions(
  today: string,
  deviceDate: string,
): { value: RangePreset; label: string }[] {
  return RANGE_PRESETS.map((preset) => {
    const range = resolveSelection(preset, today);
    const isCurrent = range.from === resolveSelection(preset, deviceDate).from;
    const label = isCurrent ? PRESET_DEFINITIONS[preset].label : formatDateRange(range);
    return { value: preset, label };
  });
}

/** The days of the week from `weekStart` that are within `range`. */
export function clipWeekToRange(weekStart: string, range: DateRange): DateRange {
  const { from, to } = getWeekRange(weekStart);
  return { from: from < range.from ? range.from : from, to: to > range.to ? range.to : to };
}

function getWeekRange(date: string): DateRange {
  const from = getWeekStart(date);
  return { from, to: shiftDate(from, 6) };
}

function getMonthRange(date: string): DateRange {
  return { from: getMonthStart(date), to: getMonthEnd(date) };
}

function getQuarterRange(date: string): DateRange {
  const lastMonth = Math.ceil(Number(date.slice(5, 7)) / 3) * 3;
  const getFirstDay = (month: number): string =>
    `${date.slice(0, 4)}-${String(month).padStart(2, '0')}-01`;
  return { from: getFirstDay(lastMonth - 2), to: getMonthEnd(getFirstDay(lastMonth)) };
}

function getYearRange(date: string): DateRange {
  const year = date.slice(0, 4);
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}
