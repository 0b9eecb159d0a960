import { defineEndpoint } from '@daily-routine/domain/api/endpoint';
import * as v from 'valibot';
import { expect } from 'vitest';
import { test } from '../testing/fixtures';
import { registerEndpoint } from './register-endpoint';

const endpoint = defineEndpoint({
  method: 'POST',
  path: '/api/example',
  summary: 'An example.',
  access: 'signed_in',
  body: v.object({
    fields: v.object({ title: v.pipe(v.string(), v.trim(), v.nonEmpty('Enter a title.')) }),
  }),
  response: v.object({ title: v.string() }),
});

function buildRequest(title: string) {
  return { body: { fields: { title } } };
}

test("the handler receives the schema's output", async ({ server, admin }) => {
  registerEndpoint(server, endpoint, async ({ body }) => body.fields);

  expect(await admin.call(endpoint, buildRequest(' Read '))).toEqual({ title: 'Read' });
});

test('invalid input gets a 400 that names the field', async ({ server, admin }) => {
  registerEndpoint(server, endpoint, async ({ body }) => body.fields);

  const response = await admin.send(endpoint, buildRequest(' '));

  expect(response.statusCode).toBe(400);
  expect(response.json()).toEqual({
    code: 'invalid_input',
    field: 'fields.title',
    message: 'Enter a title.',
  });
});

test('undeclared response fields are stripped', async ({ server, admin }) => {
  registerEndpoint(server, endpoint, async () => ({ title: 'Read', pinHash: 'secret' }));

  expect(await admin.call(endpoint, buildRequest('Read'))).toEqual({ title: 'Read' });
});

test('an unexpected error reveals nothing', async ({ server, admin }) => {
  server.log.level = 'silent';
  registerEndpoint(server, endpoint, () => Promise.reject(new Error('secret')));

  const response = await admin.send(endpoint, buildRequest('Read'));

  expect(response.json()).toEqual({
    code: 'internal_error',
    message: 'The server could not complete the request.',
  });
});

test('a body over 1 MiB is refused', async ({ server, admin }) => {
  registerEndpoint(server, endpoint, async ({ body }) => body.fields);

  const response = await admin.send(endpoint, buildRequest('x'.repeat(1024 * 1024)));

  expect(response.json().code).toBe('body_too_large');
});
