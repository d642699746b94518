import type { Coordinates } from '@dockmile/domain/geometry';

import type { TEST_LOGINS } from '../testLogins';

/** In the order that a demo load passes through them. */
export const DEMO_STAGES = [
  'new',
  'dispatched',
  'at_pickup',
  'loaded',
  'delivered',
  'invoiced',
  'paid',
] as const;

interface DemoFacility extends Coordinates {
  facilityName: string;
  address: string;
}

export interface DemoLoad {
  stage: (typeof DEMO_STAGES)[number];
  isCancelled?: boolean;
  driver: keyof typeof TEST_LOGINS;
  broker: { brokerName: string; brokerEmail: string };
  reference: string;
  rateCents: number;
  route: [DemoFacility, DemoFacility];
  /** Hours from now to the arrival at the pickup. */
  pickupOffsetHours: number;
}

const DENVER = {
  facilityName: 'Front Range Foods',
  address: '4800 Dahlia St, Denver, CO 80216',
  lat: 39.7842,
  lng: -104.9317,
};
const KANSAS_CITY = {
  facilityName: 'Prairie Grocers',
  address: '5000 Kansas Ave, Kansas City, KS 66106',
  lat: 39.0881,
  lng: -94.6889,
};
const OMAHA = {
  facilityName: 'Platte Valley Packing',
  address: '8900 F St, Omaha, NE 68127',
  lat: 41.2197,
  lng: -96.0508,
};
const AMARILLO = {
  facilityName: 'Panhandle Cold Storage',
  address: '2100 S Lakeside Dr, Amarillo, TX 79118',
  lat: 35.1917,
  lng: -101.7426,
};
const ALBUQUERQUE = {
  facilityName: 'Sandia Building Supply',
  address: '3300 Broadway Blvd SE, Albuquerque, NM 87105',
  lat: 35.0432,
  lng: -106.6471,
};

const SUMMIT = { brokerName: 'Summit Freight Brokerage', brokerEmail: 'ap@summit.example' };
const IRONWOOD = { brokerName: 'Ironwood Logistics', brokerEmail: 'invoices@ironwood.example' };
const REDTAIL = { brokerName: 'Redtail Transport Group', brokerEmail: 'billing@redtail.example' };

// prettier-ignore
export const DEMO_LOADS: DemoLoad[] = [
  { stage: 'invoiced', driver: 'secondDriver', broker: REDTAIL, reference: 'RT-20418', rateCents: 165_000, route: [OMAHA, DENVER], pickupOffsetHours: -960 },
  { stage: 'paid', driver: 'driver', broker: SUMMIT, reference: 'SF-47702', rateCents: 210_000, route: [DENVER, KANSAS_CITY], pickupOffsetHours: -600 },
  { stage: 'paid', driver: 'thirdDriver', broker: IRONWOOD, reference: '881245', rateCents: 142_500, route: [AMARILLO, DENVER], pickupOffsetHours: -408 },
  { stage: 'paid', driver: 'owner', broker: SUMMIT, reference: 'SF-47955', rateCents: 150_000, route: [DENVER, ALBUQUERQUE], pickupOffsetHours: -168 },
  { stage: 'invoiced', driver: 'secondDriver', broker: IRONWOOD, reference: '882107', rateCents: 200_000, route: [KANSAS_CITY, AMARILLO], pickupOffsetHours: -96 },
  { stage: 'delivered', driver: 'driver', broker: REDTAIL, reference: 'RT-20977', rateCents: 178_000, route: [OMAHA, DENVER], pickupOffsetHours: -30 },
  { stage: 'new', isCancelled: true, driver: 'driver', broker: IRONWOOD, reference: '882391', rateCents: 95_000, route: [KANSAS_CITY, OMAHA], pickupOffsetHours: -20 },
  { stage: 'loaded', driver: 'secondDriver', broker: SUMMIT, reference: 'SF-48190', rateCents: 215_000, route: [DENVER, KANSAS_CITY], pickupOffsetHours: -6 },
  { stage: 'at_pickup', driver: 'thirdDriver', broker: IRONWOOD, reference: '882460', rateCents: 118_000, route: [AMARILLO, ALBUQUERQUE], pickupOffsetHours: -3 },
  { stage: 'dispatched', driver: 'driver', broker: SUMMIT, reference: 'SF-48204', rateCents: 185_000, route: [DENVER, OMAHA], pickupOffsetHours: 20 },
  { stage: 'new', driver: 'owner', broker: IRONWOOD, reference: '882533', rateCents: 162_500, route: [ALBUQUERQUE, DENVER], pickupOffsetHours: 72 },
  { stage: 'new', driver: 'owner', broker: REDTAIL, reference: 'RT-21040', rateCents: 240_000, route: [KANSAS_CITY, ALBUQUERQUE], pickupOffsetHours: 48 },
];
