/**
 * Runs seeded inputs through the pure modules on Node and on Hermes, and compares
 * the results. Arguments, such as `parsePriceTag`, select operations.
 */
import { createCases } from './inputs/createCases';
import { runCase } from './operations';
import { runOnHermes } from './runOnHermes.mts';
import type { TestOutput } from './testEntry';

const MAX_PRINTED_FAILURES = 10;
/** ECMAScript lets engines differ in the last bits of `Math.pow` and its kin. */
const FRACTION_TOLERANCE = 1e-12;

/** Values reach Hermes and return from it as JSON. */
function copyAsJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

function listDifferences(
  node: unknown,
  hermes: unknown,
  path: string,
): string[] {
  if (node instanceof Object && hermes instanceof Object) {
    return Object.keys({ ...node, ...hermes }).flatMap(key =>
      listDifferences(
        Reflect.get(node, key),
        Reflect.get(hermes, key),
        `${path}.${key}`,
      ),
    );
  }
  const isEqual =
    typeof node === 'number' && typeof hermes === 'number'
      ? Math.abs(node - hermes) <= FRACTION_TOLERANCE
      : node === hermes;
  return isEqual
    ? []
    : [
        `${path} is ${JSON.stringify(node)} on Node and ${JSON.stringify(hermes)} on Hermes`,
      ];
}

const cases = copyAsJson(createCases(process.argv.slice(2)));
const hermesResults = runOnHermes<TestOutput>(
  'test/hermes/testEntry.ts',
  cases,
);
const failures = cases.flatMap((testCase, index) => {
  const nodeResult = copyAsJson(runCase(testCase));
  const [reason] = nodeResult.error
    ? [`Node throws ${nodeResult.error}`]
    : listDifferences(nodeResult, hermesResults[index], 'result');
  return reason ? [{ ...testCase, reason }] : [];
});

for (const { name, parameters, reason } of failures.slice(
  0,
  MAX_PRINTED_FAILURES,
)) {
  console.log(`FAIL ${name}: ${reason}\n  ${JSON.stringify(parameters)}`);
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
