import { compileTerms } from './terms';

export const STREET_TYPES = compileTerms(`
  st, street, ave, av, avenue, rd, road, dr, drive, blvd, boulevard, ln, lane, way, ct, court, pl,
  place, pkwy, pky, parkway, hwy, highway, fwy, freeway, expy, expressway, tpke, turnpike, pike,
  cir, circle, loop, trl, trail, ter, terrace, plaza, row, route, rte, sq, square, bypass, exit`);

/** A house number before a name, or a post office box. */
export const STREET_START =
  /^(?:(?:[NSEW]?\d{1,6}){1,2}(?:-?[A-Z]|-\d+)? (?:.*[a-z]{2}|[NSEW]\.? \d)|p\.? ?o\.? box \d)/i;

export const UNIT_TYPES = compileTerms(`
  suite, ste, unit, bldg, building, dock, door, gate, floor, bay, lot, pier`);

export const COMPASS_POINTS = compileTerms('n, s, e, w, ne, nw, se, sw, north, south, east, west');

export const ADDRESS_LABELS = compileTerms(`
  address, addr, street address, city, city state, city state zip, city st zip, location`);

export const FACILITY_LABELS = compileTerms(`
  facility, facility name, name, company, company name, customer, name & address, name and address`);

export const STATE_LABELS = compileTerms('state, state zip, state prov');

export const ZIP_LABELS = compileTerms('zip, zip code, postal, postal code');

export const CONTACT_LABELS = compileTerms(`
  contact, phone, ph, tel, fax, email, attn, hours, appt, appointment, date, time, fcfs`);

export const PLACEHOLDER_VALUES = compileTerms('tbd, tba, n a, none, unknown, usa, us');
