import Constants from 'expo-constants';

import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/deviceServices';

import { FakeBilling } from '../fakes/billing';

// The API runs on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);

registerApp({
  ...createDeviceServices(`http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`),
  createBilling: new FakeBilling().createBilling,
});
