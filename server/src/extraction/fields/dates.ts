import { dateSchema } from '@dockmile/domain/fields';
import { STOP_KINDS, type StopKind } from '@dockmile/domain/stop';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { findMinimum } from '../collections';
import { listNeighbors, type Segment } from '../layout/segments';
import { findSpans, getLeftLabel, getCaption, isInLetterhead, type Span } from '../layout/spans';
import { FUNCTION_WORDS, NOTE_LABELS } from '../vocabulary/general';
import {
  APPOINTMENT_LABELS,
  OTHER_DATE_LABELS,
  STOP_DATE_LABELS,
  WEEKDAYS,
  WINDOW_END_LABELS,
} from '../vocabulary/stops';

export interface DateMention extends Span {
  /** `YYYY-MM-DD`. */
  date: string;
  /** The stop that the label names, as in `Ship Date`. */
  kind: StopKind | null;
  isLabeled: boolean;
  /** Whether the label is that of a window's end, such as `Latest`. */
  isWindowEnd: boolean;
  isInNote: boolean;
}

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH_NAME = String.raw`(?<month>(?:${MONTHS.join('|')})(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?)\.?`;
const MONTH = String.raw`(?<month>\d\d?)`;
const DAY = String.raw`(?<day>\d\d?)(?:st|nd|rd|th)?`;
const FULL_YEAR = String.raw`(?<year>20\d\d)`;
const YEAR = String.raw`(?<year>20\d\d|\d\d)`;

/** Numeric dates are month first, unless they start with the year. */
const DATE_FORMATS = [
  `${FULL_YEAR}[-/.]${MONTH}[-/.]${DAY}`,
  `${MONTH} ?/ ?${DAY} ?/ ?${YEAR}`,
  `${MONTH}-${DAY}-${YEAR}`,
  `${MONTH}\\.${DAY}\\.${YEAR}`,
  `${DAY}[-/]?${MONTH_NAME}[-/]?${YEAR}`,
  `${DAY} ${MONTH_NAME},? ${FULL_YEAR}`,
  `${MONTH_NAME}[ -]?${DAY}[,. -]{1,2}${FULL_YEAR}`,
  `${MONTH_NAME}-${DAY}-${YEAR}`,
  `${MONTH_NAME} ${DAY}(?!:\\d)`,
  `${DAY}-${MONTH_NAME}(?![a-z])`,
  `${MONTH}/${DAY}`,
];
export const DATE_PATTERN = new RegExp(
  String.raw`(?<![\w/#$])(?:${DATE_FORMATS.join('|')})(?:(?![\d/])|(?<=/20\d\d)(?=\d\d:\d\d))`,
  'gi',
);
const MAX_LABEL_WORD_COUNT = 4;

/** Omits the dates that a label ties to something other than a stop, such as printing or signing. */
export function findDates(segments: Segment[], currentDate: string): DateMention[] {
  const spans = findSpans(segments, DATE_PATTERN);
  const fullDates = spans.filter(hasYear).map((span) => parseDate(span.text, currentDate));
  const referenceDate = fullDates.find(Boolean) ?? currentDate;
  return spans.flatMap((span) => {
    const date = parseDate(span.text, referenceDate);
    const label = getDateLabel(span);
    if (!date || OTHER_DATE_LABELS.anywhere.test(label) || isInMargin(span)) return [];
    const kinds = STOP_KINDS.filter((kind) => STOP_DATE_LABELS[kind].anywhere.test(label));
    const isLabeled = isDateLabel(label) || WEEKDAYS.atEnd.test(span.textBefore);
    if (!isLabeled && isFraction(span)) return [];
    const kind = kinds.length === 1 ? (kinds[0] ?? null) : null;
    const isWindowEnd = WINDOW_END_LABELS.atStart.test(label);
    return [{ ...span, date, kind, isLabeled, isWindowEnd, isInNote: isInNote(span) }];
  });
}

export function countDaysBetween(a: string, b: string): number {
  return Math.abs(differenceInCalendarDays(a, b));
}

/** Among other words, `1/2` is more often a fraction or a count than a date. */
function isFraction({ text, textBefore, textAfter }: Span): boolean {
  if (!/^\d+\/\d+$/.test(text) || APPOINTMENT_LABELS.atStart.test(textAfter)) return false;
  return /[a-z]/i.test(textBefore) || /^ ?[a-z"']/i.test(textAfter);
}

function readDateParts(text: string): Partial<Record<'year' | 'month' | 'day', string>> {
  return [...text.matchAll(DATE_PATTERN)][0]?.groups ?? {};
}

function hasYear(span: Span): boolean {
  return readDateParts(span.text).year !== undefined;
}

/** A date without a year takes the year that puts it nearest to `referenceDate`. */
function parseDate(text: string, referenceDate: string): string | undefined {
  const { year, month = '', day = '' } = readDateParts(text);
  const monthNumber = Number(month) || MONTHS.indexOf(month.slice(0, 3).toLowerCase()) + 1;
  const monthAndDay = `${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  const referenceYear = Number(referenceDate.slice(0, 4));
  const years = year ? [year.padStart(4, '20')] : [-1, 0, 1].map((step) => referenceYear + step);
  const dates = years
    .map((candidateYear) => `${candidateYear}-${monthAndDay}`)
    .filter((date) => dateSchema.safeParse(date).success);
  return findMinimum(dates, (date) => countDaysBetween(date, referenceDate));
}

function getDateLabel(span: Span): string {
  const bareSpan = { ...span, textBefore: span.textBefore.replace(WEEKDAYS.atEnd, '') };
  const leftWords = getLeftLabel(bareSpan).trim().split(' ');
  const leftLabel = leftWords.slice(-MAX_LABEL_WORD_COUNT).join(' ');
  if (isDateLabel(leftLabel)) return leftLabel;
  const caption = getCaption(bareSpan);
  return isDateLabel(caption) && !isNearerToLineBelow(span.segment) ? caption : '';
}

/** A date above its own heading is not captioned by the previous stop's heading. */
function isNearerToLineBelow({ top, bottom, neighbors: { above, below } }: Segment): boolean {
  return (
    !!above && !!below && isDateLabel(below.text) && (below.top - bottom) * 2 < top - above.bottom
  );
}

/** Only the last words count, since a facility's name can hold any word: Del Monte, Acme Print Co. */
function isDateLabel(text: string): boolean {
  const label = text.replace(/\(.*\)/, '').replace(FUNCTION_WORDS.atEnd, '');
  const vocabularies = [APPOINTMENT_LABELS, OTHER_DATE_LABELS, ...Object.values(STOP_DATE_LABELS)];
  return vocabularies.some((terms) => terms.atEnd.test(label));
}

/** A date beside a signature or a running page number is that of signing or printing. */
function isInMargin({ segment }: Span): boolean {
  const row = [
    segment,
    ...listNeighbors(segment, 'left', 4),
    ...listNeighbors(segment, 'right', 2),
  ];
  const pattern = isInLetterhead(segment) ? /\bsignature\W*$/i : /\bsignature\W*$|\bpage \d/i;
  return row.some((cell) => !cell.isProse && pattern.test(cell.text));
}

function isInNote(span: Span): boolean {
  const { isProse, neighbors } = span.segment;
  if (isProse || NOTE_LABELS.anywhere.test(getLeftLabel(span))) return true;
  const continuesSentence =
    !span.textBefore.includes(':') && FUNCTION_WORDS.atEnd.test(span.textBefore);
  return continuesSentence && (neighbors.above?.words.length ?? 0) > MAX_LABEL_WORD_COUNT;
}
