import type { StopKind } from '@dockmile/domain/stop';

import { isSameRow } from '../layout/geometry';
import type { Segment } from '../layout/segments';
import { isInLetterhead } from '../layout/spans';
import { formatAddress } from './addresses';
import { countDaysBetween, type DateMention, findDates } from './dates';
import { CONFIDENCE, type Field, limitConfidence, type ParseContext } from './field';
import { findRoute, type Route } from './route';
import type { StopBlock } from './stops';
import { findTimes, selectTimeWindow, type TimeMention } from './times';

type StopFields = Record<
  'facilityName' | 'address' | 'date' | 'startTime' | 'endTime',
  Field<string> | null
>;

export interface RouteFields extends Record<StopKind, StopFields> {
  stops: StopBlock[];
}

const MAX_TRANSIT_DAYS = 14;
const NO_APPOINTMENT = { date: null, startTime: null, endTime: null };

export function findRouteFields(
  segments: Segment[],
  { carrier, currentDate }: ParseContext,
  isBillOfLading: boolean,
): RouteFields {
  const dates = findDates(segments, currentDate);
  const times = findTimes(segments);
  const route = findRoute(segments, dates, times, carrier);
  const pickupDate =
    selectStopDate('pickup', route, dates, isBillOfLading) ??
    (isBillOfLading ? findIssueDate(dates) : null);
  const deliveryDate = selectStopDate('delivery', route, dates, isBillOfLading);
  const fields = {
    stops: route.stops,
    pickup: createStopFields(route.pickup, pickupDate, times),
    // The unlabeled dates of a bill of lading are those of its issue and its signatures.
    delivery: createStopFields(
      route.delivery,
      isBillOfLading && (!deliveryDate?.value.kind || deliveryDate.value.isInNote)
        ? null
        : deliveryDate,
      times,
    ),
  };
  // A shipper's own bill of lading can print the origin only as its letterhead.
  if (isBillOfLading && route.delivery && route.letterhead) {
    fields.pickup.address ??= {
      value: formatAddress(route.letterhead),
      confidence: CONFIDENCE.doubtful,
    };
  }
  return checkDateOrder(fields, currentDate);
}

/** Compares the date in the stop's section with one labeled elsewhere, such as `Ship Date`. */
function selectStopDate(
  kind: StopKind,
  route: Route,
  dates: DateMention[],
  isBillOfLading: boolean,
): Field<DateMention> | null {
  const stop = route[kind];
  const labeledDates = dates.filter((date) => date.kind === kind && !date.isInNote);
  const summaryDate = labeledDates.find(
    (date) => !route.stops.some((other) => other.date === date),
  );
  const sectionDate = stop?.date;
  const isInNote = sectionDate?.isInNote && sectionDate.segment !== stop?.heading.segment;
  if (stop && sectionDate && !isInNote) {
    const isContradicted =
      !sectionDate.kind && summaryDate && summaryDate.date !== sectionDate.date;
    if (!isContradicted) return { value: sectionDate, confidence: stop.confidence };
    // Under the addresses of a bill of lading are its goods, whose dates are not appointments.
    const isAppointment = !isBillOfLading && (sectionDate.isLabeled || route.stops.length > 2);
    return { value: isAppointment ? sectionDate : summaryDate, confidence: CONFIDENCE.uncertain };
  }
  if (summaryDate) {
    const isUnanimous = labeledDates.every(({ date }) => date === summaryDate.date);
    return {
      value: summaryDate,
      confidence: isUnanimous ? CONFIDENCE.likely : CONFIDENCE.uncertain,
    };
  }
  return sectionDate ? { value: sectionDate, confidence: CONFIDENCE.doubtful } : null;
}

/** A bill of lading is normally issued on the day of the pickup. */
function findIssueDate(dates: DateMention[]): Field<DateMention> | null {
  const value = dates.find((date) => !date.kind && isInLetterhead(date));
  return value ? { value, confidence: CONFIDENCE.uncertain } : null;
}

function createStopFields(
  stop: Route[StopKind],
  dateField: Field<DateMention> | null,
  times: TimeMention[],
): StopFields {
  const address = stop && {
    value: formatAddress(stop.address),
    confidence: Math.min(stop.confidence, stop.address.confidence),
  };
  const name = stop?.address.facilityName;
  const nameConfidence = stop?.address.street ? CONFIDENCE.likely : CONFIDENCE.uncertain;
  const facilityName =
    address && name ? limitConfidence({ ...address, value: name }, nameConfidence) : null;
  if (!dateField) return { address, facilityName, ...NO_APPOINTMENT };
  const date = dateField.value;
  const confidence = Math.min(dateField.confidence, date.legibility);
  const rowTimes = times.filter((time) => time.left >= date.left && isSameRow(date, time));
  const timeWindow = date === stop?.date ? stop.timeWindow : selectTimeWindow(date, [], rowTimes);
  // Many systems print midnight for an appointment that has no time yet.
  const isPlaceholder = [timeWindow?.start, timeWindow?.end].every(
    (time) => !time || time.time === '00:00',
  );
  const timeConfidence = isPlaceholder ? CONFIDENCE.doubtful : confidence;
  return {
    address,
    facilityName,
    date: { value: date.date, confidence },
    startTime: createTimeField(timeWindow?.start, timeConfidence),
    endTime: createTimeField(timeWindow?.end, timeConfidence),
  };
}

function createTimeField(
  time: TimeMention | undefined,
  maxConfidence: number,
): Field<string> | null {
  if (!time) return null;
  return {
    value: time.time,
    confidence: Math.min(maxConfidence, time.legibility, CONFIDENCE.likely),
  };
}

/** Of two dates in the wrong order, the one further from `currentDate` is dropped. */
function checkDateOrder(fields: RouteFields, currentDate: string): RouteFields {
  const [pickupDate, deliveryDate] = [fields.pickup.date?.value, fields.delivery.date?.value];
  if (!pickupDate || !deliveryDate) return fields;
  const isOrdered = pickupDate <= deliveryDate;
  if (isOrdered && countDaysBetween(pickupDate, deliveryDate) <= MAX_TRANSIT_DAYS) return fields;
  const pickup = {
    ...fields.pickup,
    date: limitConfidence(fields.pickup.date, CONFIDENCE.doubtful),
  };
  const delivery = {
    ...fields.delivery,
    date: limitConfidence(fields.delivery.date, CONFIDENCE.doubtful),
  };
  if (isOrdered) return { ...fields, pickup, delivery };
  return countDaysBetween(pickupDate, currentDate) > countDaysBetween(deliveryDate, currentDate)
    ? { ...fields, pickup: { ...pickup, ...NO_APPOINTMENT }, delivery }
    : { ...fields, pickup, delivery: { ...delivery, ...NO_APPOINTMENT } };
}
