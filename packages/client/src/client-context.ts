import { createContext, useContext } from 'react';
import type { Client } from './create-client';

export const ClientContext = createContext<Client | null>(null);

export function useClient(): Client {
  const client = useContext(ClientContext);
  if (client === null) {
    throw new Error('useClient requires a ClientProvider ancestor');
  }
  return client;
}
