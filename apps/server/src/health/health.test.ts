import { expect } from 'vitest';
import { test } from '../testing/fixtures';

test('a server with a database is ready', async ({ server }) => {
  expect((await server.inject('/api/health/ready')).statusCode).toBe(200);
});

test('a server without a database is not ready', async ({ serverWithoutDatabase }) => {
  expect((await serverWithoutDatabase.inject('/api/health/ready')).statusCode).toBe(503);
});

test('a server without a database is still live', async ({ serverWithoutDatabase }) => {
  expect((await serverWithoutDatabase.inject('/api/health/live')).statusCode).toBe(200);
});
