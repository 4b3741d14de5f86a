import { resolveLanguageTag } from '../../../src/modules/languages/languages';

test.each([
  ['auto', 'de-AT', 'de-AT'],
  ['auto', 'en-US', 'en-US'],
  ['auto', 'ja-JP', 'en-GB'],
  ['auto', 'zh-Hans-US', 'en-US'],
  ['en', 'es-US', 'en-US'],
  ['fr', 'de-CH', 'fr'],
  ['pt', 'pt-PT', 'pt-PT'],
])(
  'preference=%s on a %s device gives %s',
  (preference, deviceTag, expectedTag) => {
    expect(resolveLanguageTag(preference, deviceTag)).toBe(expectedTag);
  },
);
