import fc from 'fast-check';
import { fileURLToPath } from 'node:url';
import {
  convertPathToUri,
  convertUriToPath,
} from '../../src/services/native/fileUri';

test('any file name survives the conversion to a standard file URI and back', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })),
      name => {
        const path = `/cache/a${name.replaceAll('/', '')}.jpg`;
        expect(fileURLToPath(convertPathToUri(path))).toBe(path);
        expect(convertUriToPath(convertPathToUri(path))).toBe(path);
      },
    ),
    { seed: 1 },
  );
});

test('a bare path is not decoded', () => {
  expect(convertUriToPath('/cache/50%20.jpg')).toBe('/cache/50%20.jpg');
});
