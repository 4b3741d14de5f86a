import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies, scripts } from '../../package.json';
import { PROJECT_ROOT, readText } from './projectFiles';

const ML_KIT = '@react-native-ml-kit/text-recognition';

describe('autolinking', () => {
  const config = JSON.parse(
    execFileSync(
      process.execPath,
      ['node_modules/react-native/cli.js', 'config'],
      { cwd: PROJECT_ROOT, encoding: 'utf8' },
    ),
  );
  const nativePackages = Object.keys(dependencies)
    .filter(name => name !== 'react-native')
    .filter(name =>
      existsSync(join(PROJECT_ROOT, 'node_modules', name, 'android')),
    )
    .sort();

  const listLinkedPackages = platform =>
    Object.keys(config.dependencies)
      .filter(name => config.dependencies[name].platforms[platform])
      .sort();

  test('Android links exactly the native dependencies', () => {
    expect(listLinkedPackages('android')).toEqual(nativePackages);
  });

  test('iOS links the same, except ML Kit', () => {
    expect(listLinkedPackages('ios')).toEqual(
      nativePackages.filter(name => name !== ML_KIT),
    );
  });

  test.each([
    ML_KIT,
    'react-native-nitro-modules',
    'react-native-svg',
    'react-native-get-random-values',
  ])('%s is a direct dependency', name => {
    expect(nativePackages).toContain(name);
  });

  test('the font package is not linked', () => {
    expect(config.dependencies['@expo-google-fonts/inter']).toBeUndefined();
  });
});

describe('patches', () => {
  const patchNames = readdirSync(join(PROJECT_ROOT, 'patches')).sort();

  test('are applied on install, each to a pinned version', () => {
    expect(scripts.postinstall).toContain('patch-package --error-on-fail');
    expect(dependencies['react-native-vision-camera']).toBe('4.7.3');
    expect(patchNames).toEqual(
      [
        '@bam.tech/react-native-image-resizer',
        ML_KIT,
        'react-native-fs',
        'react-native-gifted-charts',
        'react-native-image-picker',
        'react-native-vision-camera',
      ].map(name => `${name.replace('/', '+')}+${dependencies[name]}.patch`),
    );
  });

  test.each(patchNames)('%s is present in node_modules', patchName => {
    expect.hasAssertions();
    for (const fileDiff of readText(`patches/${patchName}`)
      .split(/^diff .*\n/m)
      .slice(1)) {
      const [header, ...hunks] = fileDiff.split(/^@@.*\n/m);
      const installedSource = readText(/^\+\+\+ b\/(.+)$/m.exec(header)[1]);
      for (const hunk of hunks) {
        expect(installedSource).toContain(
          hunk.replace(/^-.*\n/gm, '').replace(/^[+ ]/gm, ''),
        );
      }
    }
  });
});
