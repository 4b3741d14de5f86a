import { execFileSync } from 'node:child_process';
import { appendFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runMetro } from '../../scripts/runMetro.mts';

const HERMES_BY_HOST: Record<string, string> = {
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};
const HERMES_PATH =
  process.env.HERMES_PATH ??
  fileURLToPath(
    new URL(
      HERMES_BY_HOST[process.platform] ?? 'linux64-bin/hermes',
      import.meta.resolve('hermes-engine-cli/package.json'),
    ),
  );

/** Bundles `entryPath`, which calls `registerMain`, and returns what that function resolves. */
export function runOnHermes<Output>(entryPath: string, input: unknown): Output {
  const bundlePath = `build/hermes/${basename(entryPath, '.ts')}.js`;
  runMetro('android', entryPath, bundlePath);
  const inputLiteral = JSON.stringify(JSON.stringify(input));
  appendFileSync(bundlePath, `\nrunMain(${inputLiteral});`);
  const { output, error } = JSON.parse(
    execFileSync(HERMES_PATH, ['-O', '-w', bundlePath], {
      encoding: 'utf8',
      maxBuffer: Infinity,
    }),
  );
  if (error !== undefined) {
    throw new Error(`${entryPath} failed on Hermes: ${error}`);
  }
  return output;
}
