import { ClientProvider } from '@daily-routine/client/client-provider';
import type { Client } from '@daily-routine/client/create-client';
import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import type { ReactElement } from 'react';
import { createBrowserRouter, RouterProvider } from 'react-router';
import { resolveCssVariables } from '../theme/css-variables';
import { theme } from '../theme/theme';
import { routes } from './routes';

const router = createBrowserRouter(routes);
const uses24HourClock = !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions()
  .hour12;

export function App({ client }: { client: Client }): ReactElement {
  return (
    <MantineProvider
      theme={theme}
      cssVariablesResolver={resolveCssVariables}
      defaultColorScheme="auto"
    >
      <ClientProvider client={client} uses24HourClock={uses24HourClock}>
        <RouterProvider router={router} />
      </ClientProvider>
      <Notifications position="bottom-center" limit={3} />
    </MantineProvider>
  );
}
