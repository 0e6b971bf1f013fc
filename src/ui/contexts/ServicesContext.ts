import { createContext, use } from 'react';

import { type Services } from '../../services/services';

export const ServicesContext = createContext<Services | null>(null);

/** For the launch sequence, which runs before the stores exist. Screens use `useApp().services`. */
export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
