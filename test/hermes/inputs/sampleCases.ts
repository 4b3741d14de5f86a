import fc from 'fast-check';
import type { Case, OperationName } from '../operations';

const SEED = 20270108;

export function sampleCases(
  name: OperationName,
  caseCount: number,
  arbitrary: fc.Arbitrary<unknown[]>,
): Case[] {
  return fc
    .sample(arbitrary, { seed: SEED, numRuns: caseCount, unbiased: true })
    .map(parameters => ({ name, parameters }));
}
