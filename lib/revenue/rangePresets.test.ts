import { clipWeekToRange, listPresetOptions, resolveSelection } from './rangePresets';

it.each([
  ['this_month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['last_month', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['last_month', '2027-01-08', '2026-12-01', '2026-12-31'],
  ['this_week', '2027-01-10', '2027-01-04', '2027-01-10'],
  ['last_week', '2027-01-04', '2026-12-28', '2027-01-03'],
  ['this_quarter', '2027-06-30', '2027-04-01', '2027-06-30'],
  ['last_quarter', '2027-01-01', '2026-10-01', '2026-12-31'],
  ['this_year', '2027-12-31', '2027-01-01', '2027-12-31'],
  ['last_year', '2027-01-01', '2026-01-01', '2026-12-31'],
])('resolves %s on %s as %s to %s', (preset, today, from, to) => {
  expect(resolveSelection(preset, today)).toEqual({ from, to });
});

it.each([
  ['2027-01-02', 'This month'],
  ['2026-12-30', 'December 2026'],
])('labels the month of a response from %s as "%s" on January 8', (today, label) => {
  expect(listPresetOptions(today, '2027-01-08')).toContainEqual({ value: 'this_month', label });
});

it('clips a week to both ends of the range', () => {
  const range = { from: '2027-01-06', to: '2027-01-08' };

  expect(clipWeekToRange('2027-01-04', range)).toEqual(range);
});
