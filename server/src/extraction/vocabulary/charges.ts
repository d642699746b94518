import { compileTerms } from './terms';

/** Labels that can only mean everything that the carrier is paid. */
export const CARRIER_TOTAL_LABELS = compileTerms(`
  total carrier, carrier total, total pay, total payment, total payable, total to pay, total rate,
  total to carrier, total due, total charges, total cost, total amount, total compensation,
  total price, total agreed, rate total, all in, all inclusive,
  agreed upon price, agreed amount, agreed rate, agreed price, amount due, amount to invoice,
  amount payable, gross pay, payout`);

export const TOTAL_LABELS = compileTerms('total, totals, tot, gross');

/** What remains after advances. It is the total only if the document prints no other. */
export const NET_TOTAL_LABELS = compileTerms('net pay, net amount, net due, balance, sub total');

export const BASE_CHARGE_LABELS = compileTerms(`
  line haul, flat, base, freight, haul, hauling, transportation, mileage, truckload`);

/** The whole price on a short form, and the base charge on a form that lists extras. */
export const RATE_LABELS = compileTerms(`
  rate, pay, price, amount, charge, charges, compensation, cost, offer`);

export const EXTRA_CHARGE_LABELS = compileTerms(`
  fuel, fsc, surcharge, accessorial, accessorials, stop, stops, stop off, stop offs, drop, tarp,
  tarps, tarping, lumper, detention, layover, toll, tolls, permit, permits, escort, assist,
  unloading, loading, hazmat, team, tracking, bonus, washout, chassis, deadhead, other, misc, extra,
  additional`);

/** Labels of numbers that are not the carrier's pay, whatever else the label says. */
export const OTHER_AMOUNT_LABELS = compileTerms(`
  value, valued, insurance, insured, liability, coverage, limit, declared, weight, wt, wgt, lbs,
  total miles, distance, pallets, pieces, cases, qty, quantity, temp, temperature, cod, customer,
  penalty, fine, late, tonu, deduct, deduction, deductible, reduce, reduced, reduction`);

/** These reduce the final payment, but not the rate. */
export const ADVANCE_LABELS = compileTerms('advance, advances, comcheck, comchek, quick pay');

/** After an amount in a sentence, these make it the whole price. */
export const WHOLE_PRICE_PHRASES = compileTerms(`
  all in, all inclusive, for this load, for this shipment`);

export const UNIT_PRICE_LABELS = compileTerms(`
  per mile, per mi, rate mile, rpm, per hour, per hr, per day, per ton, per cwt, per stop`);

export const MEASUREMENT_UNITS = compileTerms(`
  lb, lbs, kg, pounds, ton, tons, cwt, mi, mile, miles, ft, hr, hour, day, per, each, ea, f`);

export const FOREIGN_CURRENCIES = compileTerms('cad, cdn, mxn');
