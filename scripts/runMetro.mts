import { execFileSync } from 'node:child_process';
import { dirname } from 'node:path';

/** Bundles with the options of a release build, and the CLI's `extraOptions`. */
export function runMetro(
  platform: string,
  entryPath: string,
  bundlePath: string,
  extraOptions: string[] = [],
): void {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      `--entry-file=${entryPath}`,
      '--dev=false',
      // As in the Gradle and Xcode builds, hermesc optimizes instead.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--assets-dest=${dirname(bundlePath)}`,
      ...extraOptions,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
}
