import type { StopKind } from '@dockmile/domain/stop';

import { findMinimum } from '../collections';
import { getHeight, getHorizontalGap, getVerticalOffset, mergeBoxes } from '../layout/geometry';
import { compareReadingOrder } from '../layout/segments';
import { createSpan } from '../layout/spans';
import { NOTE_LABELS } from '../vocabulary/general';
import type { Address } from './addresses';
import type { DateMention } from './dates';
import type { ParseContext } from './field';
import { type Heading, isNumbered } from './headings';
import { createSections, findHeadingOf, type Section } from './sections';
import { isSameCompany, isSimilarText } from './similarity';

export interface StopBlock {
  heading: Heading;
  address: Address;
  kind: StopKind | null;
  /** False when the stop was inferred from an address and a date alone. */
  hasHeading: boolean;
}

export interface StopEvidence {
  headings: Heading[];
  addresses: Address[];
  dates: DateMention[];
}

const MAX_HEADING_TO_CITY_POINTS = 170;
/** A higher address without a heading is the sender's own. */
const MIN_INFERRED_STOP_TOP_POINTS = 70;
const MAX_ROW_PITCH_POINTS = 150;
const MAX_SUBHEADING_OFFSET_POINTS = 50;
const ALIGNMENT_TOLERANCE_POINTS = 15;
/** In font heights: how far a table row's date can be from its city. */
const MAX_DATE_TO_CITY_RATIO = 7;

/** Returns every printed stop in reading order. A stop that is printed twice appears twice. */
export function findStopBlocks(
  evidence: StopEvidence,
  carrier: ParseContext['carrier'],
): StopBlock[] {
  const sections = createSections(evidence.headings);
  const addresses = evidence.addresses.filter(
    (address) => !isCarrierAddress(address, carrier) && !/^p\W*o\W*box/i.test(address.street ?? ''),
  );
  const addressesByHeading = Map.groupBy(addresses, (address) => findHeadingOf(address, sections));
  const emptySections = sections.filter(({ heading }) => !addressesByHeading.has(heading));
  const blocks = [...addressesByHeading].flatMap(([heading, group]) => {
    if (!heading || heading.role === 'other') return [];
    const outerHeading = findOuterHeading(heading, emptySections, addresses);
    const candidates = group.filter(
      (address) => address.segment === heading.segment || !isInNote(address),
    );
    return listSectionStops(outerHeading, candidates, evidence.dates);
  });
  const headedBlocks = blocks.filter((block) => !isCorrespondent(block, blocks));
  if (headedBlocks.length >= 2) return sortBlocks(headedBlocks);
  const otherPartyAddresses = listOtherPartyAddresses(evidence.addresses, sections);
  const inferredBlocks = addresses
    .filter((address) => !otherPartyAddresses.includes(address))
    .filter((address) => !headedBlocks.some((block) => isSameCity(block.address, address)))
    .filter((address) => address.top > MIN_INFERRED_STOP_TOP_POINTS && !isInNote(address))
    .flatMap((address) => inferStop(address, evidence.dates) ?? []);
  return sortBlocks([...headedBlocks, ...inferredBlocks]);
}

export function isSameCity(a: Address, b: Address): boolean {
  return a.stateCode === b.stateCode && isSimilarText(a.city, b.city);
}

function sortBlocks(blocks: StopBlock[]): StopBlock[] {
  return blocks.toSorted((a, b) => compareReadingOrder(a.heading, b.heading));
}

function isCarrierAddress(
  { facilityName, street }: Address,
  carrier: ParseContext['carrier'],
): boolean {
  const [carrierStreet = ''] = carrier.address.split(/[,\n]/);
  return (
    isSameCompany(facilityName ?? '', carrier.name) || isSimilarText(street ?? '', carrierStreet)
  );
}

/** A heading such as `Remit To` has one address, although its section can reach further ones. */
function listOtherPartyAddresses(addresses: Address[], sections: Section[]): Address[] {
  return [...Map.groupBy(addresses, (address) => findHeadingOf(address, sections))].flatMap(
    ([heading, group]) => (heading?.role === 'other' ? group.slice(0, 1) : []),
  );
}

function isInNote({ segment }: Address): boolean {
  return segment.isProse || NOTE_LABELS.anywhere.test(segment.text);
}

/** `From` and `To` name the sender and the addressee when the stops have headings of their own. */
function isCorrespondent({ heading, kind }: StopBlock, blocks: StopBlock[]): boolean {
  if (heading.role !== 'direction') return false;
  return blocks.some(
    (other) => other.heading.role !== 'direction' && (other.kind ?? kind) === kind,
  );
}

/** In `Stop 2: Delivery` above `Shipper`, the outer heading starts the stop and gives its kind. */
function findOuterHeading(
  heading: Heading,
  emptySections: Section[],
  addresses: Address[],
): Heading {
  const outerHeadings = emptySections
    .flatMap((section) => findHeadingOf(heading, [section]) ?? [])
    .filter((outer) => outer.role === 'action' || (outer.role === 'neutral' && isNumbered(outer)))
    .filter((outer) => !/^ [a-z]{4}/i.test(outer.textAfter))
    .filter((outer) => outer.left < heading.right + ALIGNMENT_TOLERANCE_POINTS)
    .filter((outer) => getVerticalOffset(outer, heading) < MAX_SUBHEADING_OFFSET_POINTS)
    .filter((outer) => !addresses.some(({ top }) => top >= outer.top && top < heading.top - 1));
  const [outer] = outerHeadings;
  const kinds = new Set(outerHeadings.flatMap(({ kind }) => kind ?? []));
  if (!outer || kinds.size > 1 || isNumbered(heading)) return heading;
  const [outerKind = heading.kind] = kinds;
  const canOverrideKind = heading.role !== 'action' || isNumbered(outer);
  return outerKind === heading.kind || canOverrideKind ? { ...outer, kind: outerKind } : heading;
}

/** A heading has one stop, or a table of them whose rows are aligned and dated. */
function listSectionStops(
  heading: Heading,
  addresses: Address[],
  dates: DateMention[],
): StopBlock[] {
  const [firstAddress, ...laterAddresses] = addresses;
  if (!firstAddress || getVerticalOffset(heading, firstAddress) > MAX_HEADING_TO_CITY_POINTS) {
    return [];
  }
  let block: StopBlock = { heading, address: firstAddress, kind: heading.kind, hasHeading: true };
  const blocks = [block];
  for (const address of laterAddresses) {
    const previous = block.address;
    if (getVerticalOffset(previous, address) > MAX_ROW_PITCH_POINTS) break;
    if (isSameCity(previous, address) && !previous.street && address.street) {
      block.address = { ...address, facilityName: address.facilityName ?? previous.facilityName };
      continue;
    }
    const nextBlock =
      areAligned(previous, address) && inferStop(address, listLaterColumnDates(block, dates));
    if (!nextBlock) continue;
    block = { ...nextBlock, kind: heading.kind, hasHeading: !isNumbered(heading) };
    blocks.push(block);
  }
  return blocks;
}

function areAligned(a: Address, b: Address): boolean {
  const offset = Math.min(Math.abs(a.left - b.left), Math.abs(a.segment.left - b.segment.left));
  return offset < ALIGNMENT_TOLERANCE_POINTS;
}

/** The dates below `block` that are in the same table column as one of its own. */
function listLaterColumnDates(
  { heading, address }: StopBlock,
  dates: DateMention[],
): DateMention[] {
  const sectionDates = dates.filter((date) => date.bottom > heading.top);
  const [ownDate] = sectionDates;
  if (!ownDate) return [];
  const rowBottom = Math.max(address.bottom, ownDate.bottom) - 1;
  return sectionDates.filter(
    (date) =>
      date.top > rowBottom && Math.abs(date.left - ownDate.left) < ALIGNMENT_TOLERANCE_POINTS,
  );
}

/** Makes a stop of an address with a date beside it. The upper of the two acts as its heading. */
function inferStop(address: Address, dates: DateMention[]): StopBlock | null {
  const maxOffset = getHeight(address) * MAX_DATE_TO_CITY_RATIO;
  const nearbyDates = dates.filter(
    (mention) => !mention.isInNote && Math.abs(getVerticalOffset(address, mention)) < maxOffset,
  );
  const addressBox = mergeBoxes(address.lines);
  const date =
    nearbyDates.find((mention) => getHorizontalGap(address, mention) === 0) ??
    findMinimum(nearbyDates, (mention) => Math.abs(getVerticalOffset(addressBox, mention)));
  if (!date) return null;
  const { top, bottom } = date.top < address.top ? date : address;
  const span = createSpan(address.segment, 0, 1);
  const heading: Heading = { ...span, top, bottom, text: '', role: 'neutral', kind: null };
  return { heading, address, kind: null, hasHeading: false };
}
