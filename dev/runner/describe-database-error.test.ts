import { expect, test } from 'vitest';
import { describeDatabaseError } from './describe-database-error';

const DATABASE_URL = 'postgres://Jo%20Smith:a-password@localhost:5432/daily_routine_dev';

function createError(code: string): Error {
  return Object.assign(new Error('Connection failed'), { code });
}

test.each([
  ['ECONNREFUSED', 'not reachable at localhost:5432'],
  ['28P01', 'refused the password'],
  ['28000', 'CREATE ROLE "Jo Smith" LOGIN CREATEDB'],
  ['42501', 'ALTER ROLE "Jo Smith" CREATEDB'],
])('the error code %s is explained', (code, expectedText) => {
  expect(describeDatabaseError(createError(code), DATABASE_URL)).toContain(expectedText);
});

test('a missing password is explained', () => {
  const error = new Error('SASL: SCRAM-SERVER-FIRST-MESSAGE: client password must be a string');

  expect(describeDatabaseError(error, DATABASE_URL)).toContain('requires a password');
});

test('the description holds no password', () => {
  expect(describeDatabaseError(createError('28P01'), DATABASE_URL)).not.toContain('a-password');
});
