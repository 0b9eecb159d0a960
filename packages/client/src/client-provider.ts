import { QueryClientProvider } from '@tanstack/react-query';
import { createElement, type ReactElement, type ReactNode } from 'react';
import { ClientContext } from './client-context';
import type { Client } from './create-client';
import { Uses24HourClockContext } from './format/use-formatters';

interface ClientProviderProps {
  client: Client;
  uses24HourClock: boolean;
  children: ReactNode;
}

/** Provides everything that this package's hooks need. */
export function ClientProvider({
  client,
  uses24HourClock,
  children,
}: ClientProviderProps): ReactElement {
  const withTimeFormat = createElement(
    Uses24HourClockContext,
    { value: uses24HourClock },
    children,
  );
  const withQueries = createElement(
    QueryClientProvider,
    { client: client.queryClient },
    withTimeFormat,
  );
  return createElement(ClientContext, { value: client }, withQueries);
}
