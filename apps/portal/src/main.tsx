import './theme/global.css';
import { createClient } from '@daily-routine/client/create-client';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from './app/App';
import { createBrowserDependencies } from './app/browser-dependencies';
import { ignoreDisplacedClicks } from './app/ignore-displaced-clicks';
import { persistSelectedHousehold } from './app/persist-selected-household';

const rootElement = document.getElementById('root');
if (rootElement === null) {
  throw new Error('index.html has no element with id="root"');
}

const client = createClient(createBrowserDependencies());
persistSelectedHousehold(client.households);
// The socket stays open in a hidden tab, so that an urgent alert still arrives.
client.enterForeground();
void client.session.restoreSession();

ignoreDisplacedClicks();

createRoot(rootElement).render(
  <StrictMode>
    <App client={client} />
  </StrictMode>,
);
