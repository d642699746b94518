import { compileTerms, splitTerms } from './terms';

/** Frequent in sentences, and rare in labels and values. */
export const FUNCTION_WORDS = compileTerms(`
  the, an, and, or, of, to, for, with, without, by, from, on, in, at, as, is, are, be, been, was,
  will, shall, must, may, should, can, cannot, not, if, this, that, these, any, all, every, each,
  you, your, we, our, us, it, its, their, has, have, do, does, when, while, before, after, within,
  until, upon, unless, only, than, but, please, between, hereby, via`);

export const RATE_CONFIRMATION_TITLES = compileTerms(`
  rate confirmation, rate con, load confirmation, order confirmation, carrier confirmation,
  dispatch confirmation, booking confirmation, shipment confirmation, freight confirmation,
  load tender, carrier tender, shipment tender, rate agreement, load agreement, rate sheet,
  confirmation sheet, dispatch sheet, load sheet, carrier dispatch, contract addendum,
  information sheet, rate contract`);

export const BILL_OF_LADING_TITLES = compileTerms('bill of lading, delivery receipt');

export const BILL_OF_LADING_FIELDS = compileTerms(`
  consignee signature, shipper signature, shipper certification, not negotiable, cod amount`);

/** Introduces free text, whose dates, amounts and cities describe no stop or charge. */
export const NOTE_LABELS = compileTerms(`
  note, notes, instruction, instructions, comment, comments, remarks, directions, requirements`);

/** The words whose OCR misreadings are corrected, because a whole field depends on each. */
export const LABEL_KEYWORDS = splitTerms(`
  load, order, number, reference, confirmation, shipment, pickup, shipper, origin, delivery,
  deliver, dropoff, consignee, receiver, destination, appointment, total, amount, charges,
  linehaul, carrier, broker, invoice, prepaid, lading, logistics, freight, transport`);
