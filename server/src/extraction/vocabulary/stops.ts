import { compileTerms } from './terms';

export const STOP_ACTIONS = {
  pickup: compileTerms(`
    p, pick up, pick ups, pick, picks, p u, pkup, pup, load at, loading, loads at, origin, origins,
    ship from, shipped from, collect from, collection, received from, live load`),
  delivery: compileTerms(`
    delivery, deliveries, deliver, delivers, del, delv, dlv, drop, drops, drop off, drop offs, drp,
    so, s0, d r, destination, destinations, dest, unload, unloading, ship to, shipped to,
    consigned to, live unload, d`),
};

/** Weaker than an action, because some forms caption the facility at either end `Shipper`. */
export const STOP_PARTIES = {
  pickup: compileTerms('shipper, shippers, consignor, shed, shpr'),
  delivery: compileTerms('consignee, consignees, receiver, receivers, recipient, cons, rcvr'),
};

/** The weakest headings, because they also address a fax or an email. */
export const STOP_DIRECTIONS = { pickup: compileTerms('from'), delivery: compileTerms('to') };

export const NEUTRAL_STOP_HEADINGS = compileTerms(`
  stop, stops, stop off, route, routing, itinerary, lane, schedule`);

export const HEADING_PREFIXES = compileTerms(`
  stop, stop #, stop type, type, action, activity, event, first, initial, final, last, next, extra,
  additional, 1st, 2nd, 3rd, 4th, place of, point of, leg`);

export const HEADING_SUFFIXES = compileTerms(`
  location, locations, address, information, info, details, detail, point, facility, site, name,
  company, city, stop, at, from, to, load at, load to, freight at, freight to, loaded container,
  container at, container to`);

/** After a stop word, these make it a field's label (`Pickup Date`) instead of a heading. */
export const STOP_ATTRIBUTES = compileTerms(`
  #, date, dates, dt, time, times, appt, appointment, window, hours, by, on, eta, ref, reference,
  references, p o, conf, confirmation, note, notes, instructions, comments, remarks, directions,
  requirements, description, contact, phone, fax, email, signature, sign, certification, terminal,
  type, trailer, and hook, & hook, deck, charge, charges, fee, fees, pay, receipt, order, count,
  weight, qty, load, agrees, certifies`);

/** Headings of addresses that are not stops. */
export const OTHER_PARTY_HEADINGS = compileTerms(`
  carrier, motor carrier, trucking company, vendor, broker, brokerage, agent, billing, third party,
  3rd party, sold to, pay to, payee, factor, factoring, corporate, office, mail, mailing,
  remittance, accounts payable, headquarters`);

export const OTHER_ADDRESS_PHRASES = compileTerms(`
  bill to, bills to, billed to, remit to, remit payment, invoice to, invoices to, mail to,
  prepaid to, charges to, paperwork to, copy to, third party billing, billing address,
  mailing address`);

export const STOP_DATE_LABELS = {
  pickup: compileTerms(`
    pick up, pick, p u, ship, shipping, shipment date, shipped, load date, loading, ready, origin`),
  delivery: compileTerms(`
    delivery, deliver, delivers, delivered, del, delv, drop, drop off, unload, unloading, due,
    destination, must arrive, mabd`),
};

export const APPOINTMENT_LABELS = compileTerms(`
  date, dates, dt, day, time, appt, appointment, scheduled, sched, planned, earliest, early,
  latest, late, arrive, arrival, starts, window, between, hours, fcfs, open, close, target, ready,
  eta, available, requested, estimated, expected, exactly`);

export const OTHER_DATE_LABELS = compileTerms(`
  print, printed, created, generated, issued, booked, tender, tendered, sent, signed, signature,
  accepted, dispatched, order date, invoice, payment, expires, expiration, effective, revised,
  revision, rev, updated, today, page, respond, dated`);

export const WINDOW_END_LABELS = compileTerms('to, and, until, latest, late, close, closes, end');

export const WEEKDAYS = compileTerms(`
  mon, monday, tue, tues, tuesday, wed, wednesday, thu, thur, thurs, thursday, fri, friday, sat,
  saturday, sun, sunday`);
