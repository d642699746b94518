import { LOW_CONFIDENCE_THRESHOLD } from '@dockmile/domain/extraction';
import { describe, expect, it } from 'vitest';

import { parsePageTexts } from '@/tests/support/documentPages';

import { CONFIDENCE } from './field';

const DENVER_TO_TULSA = {
  pickupAddress: 'Denver, CO 80216',
  pickupDate: '2027-01-05',
  deliveryAddress: 'Tulsa, OK 74107',
  deliveryDate: '2027-01-07',
};

const STOP_LAYOUTS = {
  'side by side': `
    PICKUP                      DELIVERY
    Denver, CO 80216            Tulsa, OK 74107
    1/5/27                      1/7/27`,
  'with the consignee first': `
    Consignee                   Shipper
    Tulsa, OK 74107             Denver, CO 80216
    1/7/27                      1/5/27`,
  'around a middle stop': `
    PU 1    Denver, CO 80216    1/5/27
    SO 2    Wichita, KS 67202   1/6/27
    SO 3    Tulsa, OK 74107     1/7/27`,
  'that are only numbered': `
    Stop 1    Denver, CO 80216    1/5/27
    Stop 2    Tulsa, OK 74107     1/7/27`,
  'that are numbered side by side': `
    Stop 1                      Stop 2
    Denver, CO 80216            Tulsa, OK 74107
    1/5/27                      1/7/27`,
  'with each date above its heading': `
    1/5/27
    Pickup     Denver, CO 80216

    1/7/27
    Dropoff    Tulsa, OK 74107`,
  'with the dates in a summary': `
    Date: 1/4/27     Ship Date: 1/5/27     Delivery Date: 1/7/27

    Origin: Denver, CO 80216
    Destination: Tulsa, OK 74107`,
  'with a facility whose name starts with a stop word': `
    Pickup                      1/5/27
    Denver, CO 80216
    Delivery                    1/7/27
    Origin Materials
    Tulsa, OK 74107`,
  'with each heading centered beside its window': `
                                Early   1/5/27
    Pick    Denver, CO 80216    Late    1/6/27

                                Early   1/7/27
    Drop    Tulsa, OK 74107     Late    1/8/27`,
  'with an arrival and a departure column': `
    Denver, CO 80216    1/5/27    1/6/27    Pickup
    Tulsa, OK 74107     1/7/27    1/8/27    Delivery`,
  'with unknown event codes': `Summit Freight${'\n'.repeat(6)}
    LLD    Denver, CO 80216    1/5/27
    LUL    Tulsa, OK 74107     1/7/27`,
  'with dotted labels': `
    SHIPPER..: Denver, CO 80216    P/U DATE.: 1/5/27
    CONSIGNEE: Tulsa, OK 74107     DEL DATE.: 1/7/27`,
  'above a charge for a stop': `
    Pickup      Denver, CO 80216    1/5/27
    Delivery    Tulsa, OK 74107     1/7/27
    Stop Off    $75.00
    Omaha, NE 68103`,
  'close under a remit-to address': `Summit Freight${'\n'.repeat(6)}
              Remit To
              Omaha, NE 68103

    LLD       Denver, CO 80216    1/5/27
    LUL       Tulsa, OK 74107     1/7/27`,
  'whose activities are Load and Unload': `
    Load      Denver, CO 80216    1/5/27
    Unload    Wichita, KS 67202   1/6/27
    Unload    Tulsa, OK 74107     1/7/27`,
  'above a remit-to address': `
    Pickup      Denver, CO 80216    1/5/27
    Delivery    Tulsa, OK 74107     1/7/27
    Remit to    Omaha, NE 68103`,
};

describe('stop fields', () => {
  it.each(Object.entries(STOP_LAYOUTS))('reads stops %s', (_description, text) => {
    expect(parsePageTexts(text)).toMatchObject(DENVER_TO_TULSA);
  });

  it('skips the letterhead between a heading and its address on the next page', () => {
    const letterhead = 'Summit Freight\nOmaha, NE 68103\n\n\n\n';

    const result = parsePageTexts(
      `${letterhead}Pickup 1/5/27\nDenver, CO 80216\nDelivery 1/7/27`,
      `${letterhead}Tulsa, OK 74107`,
    );

    expect(result).toMatchObject(DENVER_TO_TULSA);
  });

  it('counts stops that are printed twice once', () => {
    const text = STOP_LAYOUTS['around a middle stop'];

    expect(parsePageTexts(text, text).stopCount).toBe(3);
  });

  it('reads a facility captioned Shipper under Delivery as the delivery', () => {
    const result = parsePageTexts('Delivery\n1/7/27\nShipper\nTulsa, OK 74107');

    expect(result).toMatchObject({ pickupAddress: null, deliveryAddress: 'Tulsa, OK 74107' });
  });

  it.each([
    [
      'has no US address',
      'Pickup   Denver, CO   1/5/27\nDrop     Tulsa, OK    1/7/27\nDrop     Toronto, ON  1/9/27',
    ],
    ['may be on the next page', 'Pickup   Denver, CO\nDrop     Tulsa, OK\n\nPage 1 of 2'],
    ['is on a missing page', 'Stop 1 of 3   Denver, CO\nStop 2 of 3   Tulsa, OK'],
  ])('is uncertain of the delivery when the last stop %s', (_description, text) => {
    expect(parsePageTexts(text).confidence.deliveryAddress).toBeLessThan(LOW_CONFIDENCE_THRESHOLD);
  });

  it('is uncertain of an appointment at midnight', () => {
    const { confidence } = parsePageTexts('Pickup   Denver, CO   1/5/27 00:00');

    expect(confidence.pickupStartTime).toBe(CONFIDENCE.doubtful);
  });

  it('does not read a house number as a time', () => {
    const result = parsePageTexts('Pickup\n1/5/27      1010 Mill Rd, Denver, CO 80216');

    expect(result.pickupStartTime).toBeNull();
  });

  it('prefers the labeled delivery date of a bill of lading to a date of its goods', () => {
    const result = parsePageTexts(`
      BILL OF LADING
      Ship From             Ship To
      Denver, CO 80216      Tulsa, OK 74107
      Deliver By: 1/7/27    Pack Date: 12/1/26`);

    expect(result.deliveryDate).toBe('2027-01-07');
  });

  it('drops the less plausible date when the delivery precedes the pickup', () => {
    const result = parsePageTexts('Pickup   Denver, CO   1/5/27\nDrop     Tulsa, OK    1/7/21');

    expect(result).toMatchObject({ pickupDate: '2027-01-05', deliveryDate: null });
  });
});
