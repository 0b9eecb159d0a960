import { expect, test } from 'vitest';
import { parseEnvironment, serverEnvironmentSchema } from './environment';

const requiredVariables = {
  DATABASE_URL: 'postgres://routine:password@localhost/routine',
  AUTH_SECRET: 'x'.repeat(32),
  PUBLIC_URL: 'https://routine.example.org/',
  SMTP_URL: 'smtps://mail.example.org',
  EMAIL_FROM: 'Daily Routine <routine@example.org>',
  TOMTOM_API_KEY: 'api-key',
  TOMTOM_TILE_KEY: 'tile-key',
};

function parseWithOverrides(overrides: Record<string, string>) {
  return parseEnvironment(serverEnvironmentSchema, { ...requiredVariables, ...overrides });
}

test('one error names every missing variable', () => {
  const expectedMessage = Object.keys(requiredVariables)
    .map((name) => `${name} is missing`)
    .join('; ');

  expect(() => parseEnvironment(serverEnvironmentSchema, {})).toThrow(expectedMessage);
});

test('an empty variable counts as missing', () => {
  expect(() => parseWithOverrides({ AUTH_SECRET: '' })).toThrow('AUTH_SECRET is missing');
});

test.for([
  ['AUTH_SECRET', 'short'],
  ['DATABASE_URL', 'mysql://localhost'],
  ['PUBLIC_URL', 'routine.example.org'],
  ['PUBLIC_URL', 'https://example.org/routine'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'true'],
  ['LOG_LEVEL', 'verbose'],
] as const)('%s=%s is refused by name', ([name, value]) => {
  expect(() => parseWithOverrides({ [name]: value })).toThrow(`${name} must`);
});

test('PUBLIC_URL loses its trailing slash', () => {
  expect(parseWithOverrides({}).PUBLIC_URL).toBe('https://routine.example.org');
});

test('TRUSTED_PROXIES is a list of addresses and ranges', () => {
  expect(parseWithOverrides({ TRUSTED_PROXIES: '::1, 10.0.0.0/8' }).TRUSTED_PROXIES).toEqual([
    '::1',
    '10.0.0.0/8',
  ]);
});
