import type { User } from '@dockmile/domain/user';
import type { QueryClient } from '@tanstack/react-query';

import type { Services } from '@/services/services';

import type { LoadCache } from '../cache/loadCache';
import type { WriteQueue } from '../sync/writeQueue';
import type { TrackedLoads } from './trackedLoads';

export type TrackingServices = Pick<Services, 'location' | 'notifications'>;

export interface TrackingDependencies {
  services: TrackingServices;
  user: User;
  queryClient: QueryClient;
  loadCache: LoadCache;
  writeQueue: WriteQueue;
  trackedLoads: TrackedLoads;
}
