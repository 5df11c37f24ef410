import { createContext, useContext } from 'react';

import type { Services } from '../services/Services';
import type { Runtime } from '../workflows/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) {
    throw new Error('useRuntime must be called inside a RuntimeContext provider');
  }
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}
