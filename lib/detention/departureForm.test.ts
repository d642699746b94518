import { createDepartureSchema, getDepartureValues } from './departureForm';

const ZONE = { utcOffsetMinutes: -420, timeZoneAbbreviation: 'MST' };
const RANGE = { earliestAt: '2027-01-08T14:40:30.000Z', latestAt: '2027-01-09T07:00:10.000Z' };

function parseDeparture(date: string, time: string) {
  return createDepartureSchema(RANGE, ZONE).safeParse({ date, time });
}

it("starts from the date and time in the stop's zone", () => {
  expect(getDepartureValues('2027-01-09T06:30:00.000Z', ZONE)).toEqual({
    date: '2027-01-08',
    time: '23:30',
  });
});

it("converts the stop's local time to UTC", () => {
  expect(parseDeparture('2027-01-08', '23:30').data.departedAt).toBe('2027-01-09T06:30:00.000Z');
});

it('reads the minute of the arrival as the arrival', () => {
  expect(parseDeparture('2027-01-08', '07:40').data.departedAt).toBe(RANGE.earliestAt);
});

it.each([
  ['2027-01-08', '07:39', 'Choose a time after the arrival, Jan 8, 7:40 AM MST'],
  ['2027-01-09', '00:01', 'Choose a time no later than Jan 9, 12:00 AM MST'],
])('rejects %s %s and names the limit', (date, time, expectedMessage) => {
  expect(parseDeparture(date, time).error.issues).toMatchObject([{ message: expectedMessage }]);
});
