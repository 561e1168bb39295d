import { createContext } from 'react';

import { useProvidedValue } from '@/components/ui/useProvidedValue';
import type { Database } from '@/lib/database/schema';
import type { Services } from '@/lib/services/services';

/** The device services and the open database. It satisfies `StoreContext`. */
export interface AppServices extends Services {
  database: Database;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useProvidedValue(ServicesContext, 'ServicesContext');
}
