import { createContext, use } from 'react';

import type { AppRuntime } from '@/lib/appRuntime';
import type { Services } from '@/services/services';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = use(AppRuntimeContext);
  if (!runtime) throw new Error('useAppRuntime requires an AppRuntimeContext provider');
  return runtime;
}

export function useServices(): Services {
  return useAppRuntime().services;
}
