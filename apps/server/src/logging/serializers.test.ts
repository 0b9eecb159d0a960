import { sql } from 'kysely';
import * as v from 'valibot';
import { expect } from 'vitest';
import { insertUser } from '../testing/accounts';
import { test } from '../testing/fixtures';
import { logSerializers } from './serializers';

function formatLogEntry(error: unknown): string {
  return JSON.stringify(logSerializers.err(error));
}

test('a constraint violation is logged without the row', async ({ server, admin }) => {
  const entry = await insertUser(server, { role: 'parent', email: admin.email }).catch(
    formatLogEntry,
  );

  expect(entry).toContain('users_email_key');
  expect(entry).not.toContain(admin.email);
});

test('a data exception is logged without the value', async ({ database }) => {
  const entry = await sql`select ${'private note'}::uuid`.execute(database).catch(formatLogEntry);

  expect(entry).toContain('22P02');
  expect(entry).not.toContain('private note');
});

test('a validation error is logged without the value', async () => {
  const entry = await v
    .parseAsync(v.object({ note: v.number() }), { note: 'private note' })
    .catch(formatLogEntry);

  expect(entry).toContain('Validation failed at note');
  expect(entry).not.toContain('private note');
});

test("an address in an error's cause is redacted", () => {
  const error = new Error('Sending failed', {
    cause: new Error('550 <kid@example.org> is unknown'),
  });

  expect(logSerializers.err(error).cause?.message).toBe('550 <[email]> is unknown');
});

test('a URL is logged without its path and query', () => {
  const error = new Error('GET https://maps.example.org/route/51.5,-0.12?key=abc failed');

  expect(logSerializers.err(error).message).toBe('GET https://maps.example.org/[redacted] failed');
});

test('a request is logged as its route pattern', async ({ server }) => {
  server.get('/example/:id', async (request) => logSerializers.req(request));

  const response = await server.inject('/example/42?lat=51.5');

  expect(response.json()).toEqual({ method: 'GET', url: '/example/:id' });
});
