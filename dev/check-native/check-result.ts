export interface CheckResult {
  description: string;
  hasPassed: boolean;
}

export function createResult(description: string, hasPassed: boolean): CheckResult {
  return { description, hasPassed };
}

/** Passes if `actual` holds exactly the `expected` values, in any order. */
export function compareSets(label: string, actual: string[], expected: string[]): CheckResult {
  const differences = [
    ...expected.filter((value) => !actual.includes(value)).map((value) => `missing ${value}`),
    ...actual.filter((value) => !expected.includes(value)).map((value) => `unexpected ${value}`),
  ];
  const hasPassed = differences.length === 0;
  return createResult(`${label}: ${(hasPassed ? expected : differences).join(', ')}`, hasPassed);
}
