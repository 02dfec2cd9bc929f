import { createContext, useContext } from 'react';
import type { Services } from '@/src/services/createServices';
import type { Account } from '@/src/services/features';

export const ServicesContext = createContext<Services | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs the app root above it');
  return services;
}

/** The signed-in user's store, API client and feature services. */
export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount is for signed-in screens');
  return account;
}
