import { createContext, useContext, type Context } from 'react';
import type { Dependencies } from '../services/dependencies';
import type { Purchases } from '../services/purchases';

export interface Services extends Dependencies {
  purchases: Purchases;
  /** Starts the screens over, as after a fresh launch. */
  relaunch(): void;
}

export function useRequiredContext<T>(context: Context<T | null>): T {
  const value = useContext(context);
  if (value === null) throw new Error('A provider is missing above this component.');
  return value;
}

export const ServicesContext = createContext<Services | null>(null);
export const useServices = (): Services => useRequiredContext(ServicesContext);
