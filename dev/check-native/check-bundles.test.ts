import { expect, test } from 'vitest';
import { checkBundleSources } from './check-bundles';

const ENTRY_SOURCE = '/apps/mobile/index.ts';

test('a module from dev/ fails the check', () => {
  expect(checkBundleSources('ios', [ENTRY_SOURCE, '/dev/fakes/clock.ts']).hasPassed).toBe(false);
});

test("a library's own dev directory passes the check", () => {
  expect(
    checkBundleSources('ios', [ENTRY_SOURCE, '/node_modules/example/dev/index.js']).hasPassed,
  ).toBe(true);
});

test('a source map in an unknown path format fails the check', () => {
  expect(checkBundleSources('ios', ['index.ts', '../../dev/fakes/clock.ts']).hasPassed).toBe(false);
});
