import { compileTerms } from './terms';

export const BILL_OF_LADING_LABELS = compileTerms(`
  bol, bol #, b l, b l #, mbol, mbol #, bill of lading, bill of lading #, shipper #`);

export const NUMBER_LABELS = compileTerms('#, ref, ref #, reference, reference #, p o, p o #');

/** `score` ranks how likely the labeled value is to be the broker's load number. */
export const REFERENCE_LABELS = [
  {
    score: 10,
    terms: compileTerms(`
      load, load #, ld #, load ref, load ref #, load reference, load reference #, broker ref,
      broker ref #, broker reference, broker reference #, billing reference, billing reference #,
      our ref, our ref #, our reference, our reference #, load confirmation #,
      this #, when billing, when invoicing, on your invoice`),
  },
  {
    score: 7,
    terms: compileTerms(`
      order, order #, ord #, trip, trip #, pro, pro #, shipment, shipment #, fb #, freight bill #,
      tender, tender #, booking, booking #, dispatch #, job #, route #, file #, move #, manifest #,
      rate confirmation, rate confirmation #, load confirmation, carrier confirmation,
      carrier confirmation #, rate con #, contract #, agreement #, invoice #, movement #,
      waybill, waybill #, manifest`),
  },
  {
    score: 4,
    terms: compileTerms(`
      ref, ref #, refs, reference, references, reference #, confirmation, confirmation #, conf #,
      p o, p o #`),
  },
  { score: 3, terms: BILL_OF_LADING_LABELS },
  {
    score: 1,
    terms: compileTerms(`
      p u, p u #, pick up #, pick drop #, del #, delv #, deliv #, delivery #, drop #, ship #,
      container #, cust #, appointment #, appt #, release #, so #, sid #`),
  },
];

/** Before a label, these make it another party's number: `Customer Order #`. */
export const REFERENCE_QUALIFIERS = compileTerms(`
  customer, cust, shipper, consignee, receiver, carrier, vendor, facility, pick up, p u, delivery,
  del, drop off, appointment, appt, purchase, sales, mill, master, document, envelope, signature`);
