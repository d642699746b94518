import { findMinimum } from '../collections';
import { getHeight, getHorizontalGap, getVerticalOffset } from '../layout/geometry';
import type { DateMention } from './dates';
import { createSections, findHeadingOf, SAME_ROW_TOLERANCE } from './sections';
import type { StopBlock } from './stops';
import { selectTimeWindow, type TimeMention, type TimeWindow } from './times';

export interface ScheduledStop extends StopBlock {
  date: DateMention | undefined;
  timeWindow: TimeWindow | null;
}

/** In font heights. A heading that is centered in a table row has its date on a higher line. */
const RAISED_DATE_TOLERANCES = [2, 3.5];
const MAX_DATE_BELOW_CITY_POINTS = 110;
// Each cost is the vertical distance, in points, that it is worth.
const UNLABELED_COST = 10;
const NOTE_COST = 200;

/** Gives each stop the date and the times that are printed in its section. */
export function scheduleStops(
  blocks: StopBlock[],
  dates: DateMention[],
  times: TimeMention[],
): ScheduledStop[] {
  const stops = assignDates(blocks, dates, times, SAME_ROW_TOLERANCE);
  if (hasUniformDates(stops)) return stops;
  const alternatives = RAISED_DATE_TOLERANCES.map((tolerance) =>
    assignDates(blocks, dates, times, tolerance),
  );
  return alternatives.find(hasUniformDates) ?? stops;
}

function assignDates(
  blocks: StopBlock[],
  dates: DateMention[],
  times: TimeMention[],
  tolerance: number,
): ScheduledStop[] {
  const sections = createSections(blocks.map((block) => block.heading));
  const datesByHeading = Map.groupBy(dates, (date) => findHeadingOf(date, sections, tolerance));
  const timesByHeading = Map.groupBy(times, (time) => findHeadingOf(time, sections, tolerance));
  return blocks.map((block) => {
    const sectionDates = datesByHeading.get(block.heading) ?? [];
    const sectionTimes = timesByHeading.get(block.heading) ?? [];
    const date = selectDate(block, sectionDates);
    const timeWindow = date ? selectTimeWindow(date, sectionDates, sectionTimes) : null;
    return { ...block, date, timeWindow };
  });
}

function selectDate(
  { heading, address, kind }: StopBlock,
  dates: DateMention[],
): DateMention | undefined {
  const nearbyDates = dates.filter(
    (date) => getVerticalOffset(address, date) < MAX_DATE_BELOW_CITY_POINTS,
  );
  const candidates = nearbyDates.filter((date) => !date.kind || !kind || date.kind === kind);
  // Of two dates in adjacent cells, the second is the departure or the end of the window.
  const startDates = candidates.filter(
    (date) => !candidates.some((other) => other.segment === date.segment.neighbors.left),
  );
  return findMinimum(
    startDates,
    (date) =>
      getVerticalOffset(heading, date) +
      getHorizontalGap(heading, date) * 0.05 +
      (date.isLabeled ? 0 : UNLABELED_COST) +
      (date.isInNote && date.segment !== heading.segment ? NOTE_COST : 0),
  );
}

/** A form repeats one layout for every stop, so each window starts equally far from its heading. */
function hasUniformDates(stops: ScheduledStop[]): boolean {
  // A summary of the route names only cities, and has a layout of its own.
  const fullStops = stops.filter(({ address }) => address.street);
  const offsets = (fullStops.length >= 2 ? fullStops : stops).map(({ heading, date }) =>
    date && !date.isWindowEnd ? getVerticalOffset(heading, date) / getHeight(date) : NaN,
  );
  return stops.length >= 2 && Math.max(...offsets) - Math.min(...offsets) < 1.5;
}
