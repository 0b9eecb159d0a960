import { createThrowawayDatabase } from '@daily-routine/dev/database';
import type { ServiceMode } from '@daily-routine/dev/fakes/services/service-mode';
import { startProductionServer, type ProductionServer } from '@daily-routine/dev/production-server';
import { startDatabaseProxy } from '@daily-routine/dev/tcp-proxy';
import { createDatabase, type Database } from '@daily-routine/server/src/database/database';
import { startServices, type Services } from './services';

interface ProxiedDatabase {
  /** The test's own connections bypass the proxy. */
  directUrl: string;
  connection: Database;
  /** The servers' `DATABASE_URL`. */
  proxyUrl: string;
  setMode(mode: ServiceMode): void;
  drop(): Promise<void>;
}

/** Server processes of the production build, with their database and third-party services. */
export interface Deployment {
  services: Services;
  database: ProxiedDatabase;
  /** Every process that was started, including those that have exited. */
  servers: ProductionServer[];
  startServers(count: number): Promise<void>;
  /** Rotates through the processes that have been sent no signal, as a load balancer would. */
  selectServer(): ProductionServer;
  stopServers(signal: NodeJS.Signals): Promise<void>;
  /** Drops the database and creates an empty one. */
  replaceDatabase(): Promise<void>;
  close(): Promise<void>;
}

async function createProxiedDatabase(): Promise<ProxiedDatabase> {
  const { url, drop } = await createThrowawayDatabase();
  const proxy = await startDatabaseProxy(url);
  const connection = createDatabase(url);
  return {
    directUrl: url,
    connection,
    proxyUrl: proxy.url,
    setMode: proxy.setMode,
    async drop() {
      proxy.close();
      await connection.destroy();
      await drop();
    },
  };
}

export async function createDeployment(): Promise<Deployment> {
  const services = await startServices();
  const servers: ProductionServer[] = [];
  let selectionCount = 0;

  async function startServer(): Promise<void> {
    const server = await startProductionServer({
      databaseUrl: deployment.database.proxyUrl,
      smtpUrl: services.smtp.url,
      pushUrl: services.push.url,
      tomTomUrl: services.tomTom.url,
    });
    servers.push(server);
  }

  const deployment: Deployment = {
    services,
    servers,
    database: await createProxiedDatabase(),
    async startServers(count) {
      await Promise.all(Array.from({ length: count }, startServer));
    },
    selectServer() {
      const healthyServers = servers.filter(({ childProcess }) => !childProcess.killed);
      selectionCount += 1;
      const server = healthyServers[selectionCount % healthyServers.length];
      if (server === undefined) {
        throw new Error('No server process is running');
      }
      return server;
    },
    async stopServers(signal) {
      await Promise.all(servers.map((server) => server.stop(signal)));
    },
    async replaceDatabase() {
      await deployment.database.drop();
      deployment.database = await createProxiedDatabase();
    },
    async close() {
      await deployment.stopServers('SIGKILL');
      await deployment.database.drop();
      await Promise.all([services.smtp.close(), services.push.close(), services.tomTom.close()]);
    },
  };
  return deployment;
}
