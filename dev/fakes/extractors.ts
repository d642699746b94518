import type { ExtractionResult } from '@dockmile/domain/extraction';
import type { Extractor } from '@dockmile/server/extraction/extractor';

const FIXED_RESULT: ExtractionResult = {
  documentType: 'rate_con',
  brokerName: 'Summit Freight Brokerage',
  brokerEmail: 'ap@summitfreight.example',
  referenceNumbers: ['SF-48213', 'PO 77120'],
  rateCents: 185_000,
  pickupFacilityName: 'Front Range Foods',
  pickupAddress: '4800 Dahlia St, Denver, CO 80216',
  pickupDate: '2027-02-01',
  pickupStartTime: '08:00',
  pickupEndTime: '10:00',
  deliveryFacilityName: 'Prairie Grocers',
  deliveryAddress: '5000 Kansas Ave, Kansas City, KS 66106',
  deliveryDate: '2027-02-02',
  deliveryStartTime: null,
  deliveryEndTime: null,
  stopCount: 2,
  confidence: {
    documentType: 0.95,
    brokerName: 0.9,
    brokerEmail: 0.5,
    referenceNumbers: 0.9,
    rateCents: 0.95,
    pickupFacilityName: 0.8,
    pickupAddress: 0.9,
    pickupDate: 0.9,
    pickupStartTime: 0.8,
    pickupEndTime: 0.8,
    deliveryFacilityName: 0.8,
    deliveryAddress: 0.9,
    deliveryDate: 0.4,
    deliveryStartTime: 0,
    deliveryEndTime: 0,
    stopCount: 0.9,
  },
};

export const fixedResultExtractor: Extractor = {
  extractFields: () => Promise.resolve(FIXED_RESULT),
  close: () => Promise.resolve(),
};

export const failingExtractor: Extractor = {
  extractFields: () => Promise.reject(new Error('The failing extractor rejects every document')),
  close: () => Promise.resolve(),
};
