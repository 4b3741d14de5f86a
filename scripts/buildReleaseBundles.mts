/** Builds each platform's release bundle and compiles it to Hermes bytecode. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { relative, sep } from 'node:path';
import { runMetro } from './runMetro.mts';

const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_DIRECTORY = /^(dev|test|benchmarks)\//;
/** Development dependencies from which Metro and Babel inject runtime code. */
const TOOLCHAIN_RUNTIMES = ['@babel/runtime'];
const HERMESC_BY_HOST: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  HERMESC_BY_HOST[process.platform] ?? 'linux64-bin/hermesc'
}`;

interface LockFile {
  packages: Record<
    string,
    { dev?: boolean; devDependencies?: Record<string, string> }
  >;
}

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** Lists direct development dependencies too: npm omits `dev` for an optional peer. */
function listDevelopmentPackagePaths(): Set<string> {
  const { packages } = readJson<LockFile>('package-lock.json');
  const directNames = Object.keys(packages['']?.devDependencies ?? {});
  return new Set([
    ...Object.keys(packages).filter(path => packages[path]?.dev),
    ...directNames
      .filter(name => !TOOLCHAIN_RUNTIMES.includes(name))
      .map(name => `node_modules/${name}`),
  ]);
}

function assertProductionSources(sourceMapPath: string): void {
  const developmentPackagePaths = listDevelopmentPackagePaths();
  const developmentSources = readJson<{ sources: string[] }>(sourceMapPath)
    .sources.map(source => relative('.', source).replaceAll(sep, '/'))
    .filter(path => {
      const packagePath = /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(path)?.[0];
      return packagePath
        ? developmentPackagePaths.has(packagePath)
        : DEVELOPMENT_DIRECTORY.test(path);
    });
  if (developmentSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development sources:\n${developmentSources.join('\n')}`,
    );
  }
}

function buildBundle(platform: string): void {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runMetro(platform, 'index.js', bundlePath, [
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  assertProductionSources(sourceMapPath);
  execFileSync(
    HERMESC_PATH,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  console.log(`${bytecodePath}: ${statSync(bytecodePath).size} bytes`);
}

PLATFORMS.forEach(buildBundle);
