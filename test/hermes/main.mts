/** Runs seeded inputs through the pure modules on Node and on Hermes, and compares the results. */
import { isDeepStrictEqual } from 'node:util';
import { createCases } from './inputs/createCases';
import { runCase } from './operations';
import { runOnHermes } from './runOnHermes.mts';

const MAX_PRINTED_FAILURES = 10;

/** Values reach Hermes and return from it as JSON. */
function copyAsJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

const cases = copyAsJson(createCases());
const hermesResults = runOnHermes<unknown[]>('test/hermes/testEntry.ts', cases);
const failures = cases
  .map((testCase, index) => ({
    ...testCase,
    node: copyAsJson(runCase(testCase)),
    hermes: hermesResults[index],
  }))
  .filter(({ node, hermes }) => node.error || !isDeepStrictEqual(node, hermes));

for (const { name, parameters, node, hermes } of failures.slice(
  0,
  MAX_PRINTED_FAILURES,
)) {
  console.log(`FAIL ${name} ${JSON.stringify(parameters)}`);
  console.log(`  Node:   ${JSON.stringify(node)}`);
  console.log(`  Hermes: ${JSON.stringify(hermes)}`);
}
for (const name of new Set(cases.map(testCase => testCase.name))) {
  const [caseCount, failureCount] = [cases, failures].map(
    list => list.filter(testCase => testCase.name === name).length,
  );
  console.log(`${name}: ${failureCount} of ${caseCount} differ or throw`);
}
console.log(
  `${cases.length - failures.length} passed, ${failures.length} failed`,
);
process.exitCode = failures.length > 0 ? 1 : 0;
