import type { StopKind } from '@dockmile/domain/stop';

import { getHeight, getVerticalOffset } from '../layout/geometry';
import type { Segment } from '../layout/segments';
import type { Box } from '../page';
import type { DateMention } from './dates';
import type { Heading } from './headings';
import { isSimilarText } from './similarity';
import type { ScheduledStop } from './stopDates';
import type { StopEvidence } from './stops';

const MAX_HEADING_TO_DATE_POINTS = 40;
const ALIGNMENT_TOLERANCE_POINTS = 6;
/** In font heights: a nearer date in the same column ends the stop's own window. */
const MAX_WINDOW_END_RATIO = 3;
const MAX_STOP_TO_PAGE_END_POINTS = 130;
const PAGE_NUMBER = /\bpage (\d+) ?(?:out of|of|\/) ?(\d+)/i;

/** Whether the route seems to go on beyond the outermost stop that was read at its `kind` end. */
export function hasUnreadStop(
  kind: StopKind,
  stops: ScheduledStop[],
  evidence: StopEvidence,
): boolean {
  const stop = kind === 'pickup' ? stops[0] : stops.at(-1);
  if (!stop) return false;
  const isBeyondStop = (box: Box): boolean =>
    kind === 'pickup' ? box.bottom < stop.heading.top : box.top > stop.address.bottom;
  const headings = evidence.headings.filter(isBeyondStop);
  if (headings.some((heading) => isLikeStopHeading(heading, stop, evidence.dates))) return true;
  const [, stopNumber, stopCount] = /(\d+)(?: ?of ?(\d+))?/i.exec(stop.heading.text) ?? [];
  if (kind === 'pickup') return Number(stopNumber) > 1;
  return (
    Number(stopNumber) < Number(stopCount) ||
    evidence.dates.some((date) => isBeyondStop(date) && isNextStopDate(date, stop))
  );
}

/** Whether `stop` ends the last page that was read, and the page number announces a further page. */
export function precedesMissingPage(stop: ScheduledStop, segments: Segment[]): boolean {
  const lastSegment = segments.at(-1);
  if (!lastSegment || getVerticalOffset(stop.address, lastSegment) > MAX_STOP_TO_PAGE_END_POINTS) {
    return false;
  }
  return segments.some(({ text, pageIndex }) => {
    const [, pageNumber, pageCount] = PAGE_NUMBER.exec(text) ?? [];
    return pageIndex === lastSegment.pageIndex && Number(pageNumber) < Number(pageCount);
  });
}

function isLikeStopHeading(heading: Heading, stop: ScheduledStop, dates: DateMention[]): boolean {
  return (
    isSimilarText(heading.text.replace(/\d/g, ''), stop.heading.text.replace(/\d/g, '')) &&
    Math.abs(heading.right - stop.heading.right) < ALIGNMENT_TOLERANCE_POINTS * 2 &&
    dates.some((date) => Math.abs(getVerticalOffset(heading, date)) < MAX_HEADING_TO_DATE_POINTS)
  );
}

function isNextStopDate(date: DateMention, { date: stopDate, address }: ScheduledStop): boolean {
  if (!stopDate || date.isInNote || date.date < stopDate.date) return false;
  const isOneLineStop =
    getVerticalOffset(stopDate, address) < getHeight(address) / 2 && !date.isLabeled;
  return (
    Math.abs(date.left - stopDate.left) < ALIGNMENT_TOLERANCE_POINTS &&
    (isOneLineStop || getVerticalOffset(stopDate, date) > getHeight(date) * MAX_WINDOW_END_RATIO)
  );
}
