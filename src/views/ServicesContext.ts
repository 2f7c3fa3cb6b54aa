import { createContext, useContext } from 'react';
import type { Services } from '../services/types';

export const ServicesContext = createContext<Services | null>(null);

/** For effects that change no state, such as haptics. Everything else goes through a thunk. */
export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices requires a ServicesContext ancestor');
  return services;
}
