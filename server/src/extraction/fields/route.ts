import type { StopKind } from '@dockmile/domain/stop';

import { getVerticalOffset } from '../layout/geometry';
import type { Segment } from '../layout/segments';
import { type Address, findAddresses } from './addresses';
import type { DateMention } from './dates';
import { CONFIDENCE, type ParseContext } from './field';
import { findHeadings, type Heading } from './headings';
import { isSimilarText } from './similarity';
import { type ScheduledStop, scheduleStops } from './stopDates';
import { findStopBlocks, isSameCity } from './stops';
import type { TimeMention } from './times';
import { hasUnreadStop, precedesMissingPage } from './unreadStops';

interface RouteEnd extends ScheduledStop {
  /** How certain it is that this stop is the first or the last one. */
  confidence: number;
}

export interface Route {
  stops: ScheduledStop[];
  pickup: RouteEnd | null;
  delivery: RouteEnd | null;
  /** The address above every heading, which is that of the company that issued the document. */
  letterhead: Address | undefined;
}

const MAX_CAPTION_OFFSET_POINTS = 120;
const LETTERHEAD_TOLERANCE_POINTS = 3;

/** Finds the stops, and among them the first pickup and the last delivery. */
export function findRoute(
  segments: Segment[],
  dates: DateMention[],
  times: TimeMention[],
  carrier: ParseContext['carrier'],
): Route {
  const headings = findHeadings(segments);
  const addresses = removeRepeatedLetterheads(findAddresses(segments), headings);
  const evidence = { headings, addresses, dates };
  const printedStops = scheduleStops(findStopBlocks(evidence, carrier), dates, times);
  const stops = mergeDuplicateStops(printedStops);
  const selectEnd = (kind: StopKind): RouteEnd | null => {
    const stop = selectEndStop(kind, kind === 'pickup' ? stops : stops.toReversed());
    if (!stop) return null;
    const isCertain =
      stop.hasHeading &&
      hasExpectedKind(stop, kind, stops) &&
      !hasUnreadStop(kind, printedStops, evidence) &&
      (kind === 'pickup' || !precedesMissingPage(stop, segments));
    return { ...stop, confidence: isCertain ? CONFIDENCE.confirmed : CONFIDENCE.uncertain };
  };
  const letterhead = addresses.find((address) =>
    headings.every((heading) => !heading.kind || heading.top > address.bottom),
  );
  return { stops, letterhead, pickup: selectEnd('pickup'), delivery: selectEnd('delivery') };
}

/** `stops` starts at the end of the route where a stop of `kind` is expected. */
function selectEndStop(kind: StopKind, stops: ScheduledStop[]): ScheduledStop | undefined {
  const [outermost] = stops;
  if (outermost?.kind === null && stops.length >= 2) return outermost;
  const stop = stops.find((candidate) => candidate.kind === kind);
  if (stop || stops.length < 2) return stop;
  return outermost?.heading.role === 'action' ? undefined : outermost;
}

/** A stop without a kind is suspect on a form that prints that kind for another stop. */
function hasExpectedKind(stop: ScheduledStop, kind: StopKind, stops: ScheduledStop[]): boolean {
  return stop.kind ? stop.kind === kind : stops.every((other) => other.kind !== kind);
}

/** The broker's address at the top of page 2 would otherwise join the last stop of page 1. */
function removeRepeatedLetterheads(addresses: Address[], headings: Heading[]): Address[] {
  const firstStopTop = headings.find((heading) => heading.kind)?.top ?? 0;
  const letterheads = addresses.filter((address) => address.bottom < firstStopTop);
  return addresses.filter(
    (address) =>
      !letterheads.some(
        ({ segment, left, street }) =>
          segment.pageIndex < address.segment.pageIndex &&
          segment.text === address.segment.text &&
          street === address.street &&
          Math.abs(left - address.left) < LETTERHEAD_TOLERANCE_POINTS,
      ),
  );
}

/** Keeps the position of the fuller copy, since a summary omits the stops in the middle. */
function mergeDuplicateStops(printedStops: ScheduledStop[]): ScheduledStop[] {
  let stops: ScheduledStop[] = [];
  for (const stop of printedStops) {
    const earlier = stops.findLast((candidate) => isDuplicateStop(candidate, stop));
    if (!earlier) {
      stops.push(stop);
    } else if (earlier.address.street || !stop.address.street) {
      stops = stops.with(stops.indexOf(earlier), completeStop(earlier, stop));
    } else {
      const mergedStop = { ...completeStop(stop, earlier), kind: earlier.kind ?? stop.kind };
      stops = [...stops.filter((candidate) => candidate !== earlier), mergedStop];
    }
  }
  return stops;
}

function completeStop(stop: ScheduledStop, copy: ScheduledStop): ScheduledStop {
  const hasOwnDate = stop.date && !stop.date.isInNote;
  return hasOwnDate || !copy.date
    ? stop
    : { ...stop, date: copy.date, timeWindow: copy.timeWindow };
}

function isDuplicateStop(earlier: ScheduledStop, later: ScheduledStop): boolean {
  if (!isSameCity(earlier.address, later.address)) return false;
  const [earlierStreet, laterStreet] = [earlier.address.street, later.address.street];
  const isFacilityCaption =
    !earlierStreet &&
    earlier.heading.role === 'action' &&
    later.heading.role === 'party' &&
    getVerticalOffset(earlier.heading, later.heading) < MAX_CAPTION_OFFSET_POINTS;
  if (isFacilityCaption) return true;
  if (earlier.kind && later.kind && earlier.kind !== later.kind) return false;
  if (!earlierStreet !== !laterStreet) return true;
  const isSameDay = !earlier.date || !later.date || earlier.date.date === later.date.date;
  return isSameDay && (!earlierStreet || isSimilarText(earlierStreet, laterStreet ?? ''));
}
