import { timeOfDaySchema } from '@dockmile/domain/fields';

import { findMinimum } from '../collections';
import { getHeight, getHorizontalGap, getVerticalOffset, isSameRow } from '../layout/geometry';
import type { Segment } from '../layout/segments';
import { findSpans, getLeftLabel, getCaption, type Span } from '../layout/spans';
import { NOTE_LABELS } from '../vocabulary/general';
import { APPOINTMENT_LABELS, WINDOW_END_LABELS } from '../vocabulary/stops';
import { countDaysBetween, DATE_PATTERN, type DateMention } from './dates';
import { isHouseNumber } from './street';

export interface TimeMention extends Span {
  /** `HH:mm`. */
  time: string;
}

export interface TimeWindow {
  start: TimeMention;
  end: TimeMention | undefined;
}

const MERIDIEM = String.raw` ?[ap]\.?m?\b`;
const TIME_FORMATS = [
  // 8:00, 08:00:00 AM
  String.raw`\d\d?:\d\d(?::\d\d)?(?:${MERIDIEM})?`,
  // 8 am
  String.raw`\d\d? ?[ap]\.?m\b`,
  // The start of 7-3PM or 8a-4p
  String.raw`(?<![\w-])\d\d?a?(?= ?(?:-|to) ?\d\d?(?::\d\d)? ?p\.?m?\b)`,
  // The end of 8a-4p
  String.raw`(?<=- ?|to )\d\d?p\b`,
  // 0800
  String.raw`\b\d{4}\b(?![/.:]\d)`,
];
const TIME_PATTERN = new RegExp(String.raw`(?<![\d/.#$]|\d:)(?:${TIME_FORMATS.join('|')})`, 'gi');
const DATE_AT_END = new RegExp(String.raw`${DATE_PATTERN.source}\W*(?:(?:at|from) )?$`, 'i');
const RANGE_CONNECTOR = /^\s*(?:[A-Z]{1,2}T)?\s*(?:-|to|and|until|thru)\s*$/i;
const MAX_DATE_TO_TIME_POINTS = 50;

export function findTimes(segments: Segment[]): TimeMention[] {
  return findSpans(segments, TIME_PATTERN).flatMap((span) => {
    const time = parseTime(span.text + getSharedMeridiem(span));
    const endsDate = DATE_AT_END.test(span.textBefore + span.text);
    if (!time || endsDate || NOTE_LABELS.anywhere.test(span.textBefore)) return [];
    return /^\d{4}$/.test(span.text) && !isMilitaryTime(span) ? [] : [{ ...span, time }];
  });
}

/** Returns the time nearest to `date`, with the time that ends its range. */
export function selectTimeWindow(
  date: DateMention,
  dates: DateMention[],
  times: TimeMention[],
): TimeWindow | null {
  const nearbyTimes = times
    .filter((time) => time.segment === date.segment || !time.segment.isProse)
    .filter((time) => Math.abs(getVerticalOffset(date, time)) < MAX_DATE_TO_TIME_POINTS);
  const starts = nearbyTimes.filter((time) => !nearbyTimes.some((other) => isRange(other, time)));
  const start = findMinimum(
    starts,
    (time) => Math.abs(getVerticalOffset(date, time)) + getHorizontalGap(date, time) * 0.05,
  );
  if (!start) return null;
  const laterTimes = nearbyTimes.slice(nearbyTimes.indexOf(start) + 1);
  const end =
    laterTimes.find((time) => isRange(start, time)) ?? findDatedEnd(date, start, dates, laterTimes);
  return { start, end };
}

/** In `1:00 - 3:00 PM`, the meridiem applies to both times. */
function getSharedMeridiem({ text, textAfter }: Span): string {
  const endHour = /^ ?(?:-|to) ?(\d\d?)(?::\d\d)? ?p/i.exec(textAfter)?.[1];
  return Number.parseInt(text, 10) <= Number(endHour) % 12 ? 'pm' : '';
}

function parseTime(text: string): string | undefined {
  const [, hourText, minutes = '00'] = /^(\d\d?):?(\d\d)?/.exec(text) ?? [];
  const meridiem = /[ap]/.exec(text.toLowerCase())?.[0];
  let hour = Number(hourText);
  if (hour === 24 && minutes === '00') return '23:59';
  if (meridiem && hour <= 12) hour = (hour % 12) + (meridiem === 'p' ? 12 : 0);
  return timeOfDaySchema.safeParse(`${String(hour).padStart(2, '0')}:${minutes}`).data;
}

/** Four digits are a time only after a date or a time label, or in a range. */
function isMilitaryTime(span: Span): boolean {
  const { textBefore, textAfter } = span;
  const startsIsoDate = /^-\d\d?-/.test(textAfter);
  if (startsIsoDate || isHouseNumber(span)) return false;
  const leftLabel = getLeftLabel(span);
  return (
    /^ ?(?:-|to) ?\d{4}\b/i.test(textAfter) ||
    /(?<![\d-])\d{4} ?(?:-|to) ?$/i.test(textBefore) ||
    DATE_AT_END.test(leftLabel) ||
    (/^\d{4}$/.test(leftLabel) && /[03]0$/.test(span.segment.text)) ||
    APPOINTMENT_LABELS.atEnd.test(leftLabel.replace('#', 'number')) ||
    (textAfter === '' && APPOINTMENT_LABELS.whole.test(getCaption(span)))
  );
}

function isRange(start: TimeMention, end: TimeMention): boolean {
  if (start.segment === end.segment) {
    const textBetween = end.textBefore.slice(start.textBefore.length + start.text.length);
    return RANGE_CONNECTOR.test(textBetween) || WINDOW_END_LABELS.whole.test(textBetween);
  }
  const isNext = isSameRow(start, end)
    ? end.left > start.left
    : start.segment.neighbors.below === end.segment;
  if (!isNext) return false;
  return (
    RANGE_CONNECTOR.test(`${start.textAfter} ${end.textBefore}`) ||
    WINDOW_END_LABELS.whole.test(getLeftLabel(end)) ||
    (start.segment.neighbors.right === end.segment &&
      start.textAfter === '' &&
      end.text === end.segment.text)
  );
}

/** Reads a window printed as two dates with times. A stop holds only a window under 24 hours. */
function findDatedEnd(
  date: DateMention,
  start: TimeMention,
  dates: DateMention[],
  laterTimes: TimeMention[],
): TimeMention | undefined {
  const endDate = dates[dates.indexOf(date) + 1];
  if (!endDate || getVerticalOffset(date, endDate) > getHeight(date) * 3) return undefined;
  const end = laterTimes.find((time) => isSameRow(endDate, time) && time.left >= endDate.left);
  if (!end || endDate.date === date.date) return end;
  return countDaysBetween(date.date, endDate.date) === 1 && end.time < start.time ? end : undefined;
}
