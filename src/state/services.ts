import { createContext } from 'react';

import type { Services } from '../core/createServices';
import type { Adapters } from '../ports/Adapters';
import { useRequiredContext } from './useRequiredContext';

export const AdaptersContext = createContext<Adapters | null>(null);
export const ServicesContext = createContext<Services | null>(null);
export const ReopenSessionContext = createContext<(() => void) | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

/** For capabilities that involve no product logic, such as the pickers, the clipboard and haptics. */
export function useAdapters(): Adapters {
  return useRequiredContext(AdaptersContext, 'AdaptersContext');
}

/** Returns a function that closes the services and opens them again, which applies a staged library. */
export function useReopenSession(): () => void {
  return useRequiredContext(ReopenSessionContext, 'ReopenSessionContext');
}
