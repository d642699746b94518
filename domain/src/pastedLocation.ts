import { type Coordinates, coordinatesSchema } from './geometry';

export type PastedLocation =
  | { type: 'coordinates'; coordinates: Coordinates }
  /** A shortened maps link, which only its provider can resolve. */
  | { type: 'short_link' }
  | { type: 'unrecognized' };

const DECIMAL = '([-+]?\\d{1,3}\\.\\d+)';
const DECIMAL_PAIR = `${DECIMAL},[+ ]*${DECIMAL}`;
const UNSIGNED = '(\\d{1,3}(?:\\.\\d+)?)';
const ANGLE = `${UNSIGNED}(?:[° ]+${UNSIGNED}(?:[' ]+${UNSIGNED})?)?[°'" ]*`;

const DECIMAL_TEXT = new RegExp(`^\\(?${DECIMAL}°?[,; ]+${DECIMAL}°?\\)?$`);
const HEMISPHERE_SUFFIX_TEXT = new RegExp(`^${ANGLE}([NS])[,; ]*${ANGLE}([EW])$`);
const HEMISPHERE_PREFIX_TEXT = /^([NS]) ?([^,;EW]+)[,; ]*([EW]) ?(.+)$/;
/** Zero-width and text-direction marks, which copied text can carry. */
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E]/g;
const LINK = /\bgeo:|https?:\/\/|\bmaps\.|\/maps\b/i;
const SHORT_LINK = /\b(?:goo\.gl|g\.co|share\.google|maps\.apple(?:\.com)?\/p)\//i;
const ROUTE_OR_SEARCH_LINK = /\/(?:dir|directions|search)\b|[?&]daddr=/;

/** In order of preference. Each pattern captures the latitude and then the longitude. */
const PIN_PATTERNS = [
  // A Google link lists previously viewed places first, so the last pin is the selected one.
  new RegExp(`^.*!3d${DECIMAL}!4d${DECIMAL}`),
  new RegExp(`[?&](?:daddr|destination|coordinate|query|q)=(?:loc:)?${DECIMAL_PAIR}`),
  new RegExp(`/(?:place|search|dir/.*)/${DECIMAL_PAIR}(?:/@|/data|/?\\?|/?$)`),
  new RegExp(`\\bgeo:${DECIMAL_PAIR}`, 'i'),
];
const VIEWPORT_PATTERN = new RegExp(`(?:/@|[?&](?:ll|center)=)${DECIMAL_PAIR}`);
/** Captures the longitude first. */
const LAST_WAYPOINT_PATTERN = new RegExp(`/dir/.*!2m2!1d${DECIMAL}!2d${DECIMAL}`);

/** Reads decimal degrees, degrees-minutes-seconds, or a Google Maps, Apple Maps or `geo:` link. */
export function parsePastedLocation(pastedText: string): PastedLocation {
  const text = normalizeSymbols(pastedText);
  const candidate = LINK.test(text) ? parseLink(text) : parseCoordinateText(text);
  const coordinates = coordinatesSchema.safeParse(candidate).data;
  // A geo: link uses 0,0 to mean that it has no coordinates.
  if (coordinates && (coordinates.lat !== 0 || coordinates.lng !== 0)) {
    return { type: 'coordinates', coordinates };
  }
  return { type: SHORT_LINK.test(text) ? 'short_link' : 'unrecognized' };
}

function normalizeSymbols(text: string): string {
  // Only ASCII escapes are decoded, because decodeURIComponent throws on a truncated sequence.
  return text
    .replace(/%[2-7][\da-f]/gi, decodeURIComponent)
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

function parseLink(link: string): Coordinates | null {
  for (const pattern of PIN_PATTERNS) {
    const pin = matchCoordinates(pattern, link);
    if (pin) return pin;
  }
  const waypoint = LAST_WAYPOINT_PATTERN.exec(link);
  if (waypoint) return { lat: Number(waypoint[2]), lng: Number(waypoint[1]) };
  // The viewport of a route or of search results is not centered on any one location.
  return ROUTE_OR_SEARCH_LINK.test(link) ? null : matchCoordinates(VIEWPORT_PATTERN, link);
}

function parseCoordinateText(text: string): Coordinates | null {
  // Without a degree sign or a decimal point, `50 N 100 W` is a street address.
  if (!/[°.]/.test(text)) return null;
  const suffixedText = text.toUpperCase().replace(HEMISPHERE_PREFIX_TEXT, '$2$1 $4$3');
  const match = HEMISPHERE_SUFFIX_TEXT.exec(suffixedText);
  if (!match) return matchCoordinates(DECIMAL_TEXT, text);
  return { lat: convertToDegrees(match.slice(1, 5)), lng: convertToDegrees(match.slice(5)) };
}

function matchCoordinates(pattern: RegExp, text: string): Coordinates | null {
  const match = pattern.exec(text);
  return match && { lat: Number(match[1]), lng: Number(match[2]) };
}

/** Returns NaN when `minutes` or `seconds` is out of range. */
function convertToDegrees([degrees, minutes = '0', seconds = '0', hemisphere]: string[]): number {
  if (Number(minutes) >= 60 || Number(seconds) > 60) return NaN;
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return hemisphere === 'S' || hemisphere === 'W' ? -magnitude : magnitude;
}
