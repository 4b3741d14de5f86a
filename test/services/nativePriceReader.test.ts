import { nativeModules } from './mocks/nativeModules';
import { createNativePriceReader } from '../../src/services/native/nativePriceReader';
import { createNativeSystemPreferences } from '../../src/services/native/nativeSystemPreferences';
import {
  CONTAINER,
  CONTAINER_URI,
  createNativeError,
} from './mocks/fileModule';

const { recognize } = nativeModules.TextRecognition;
const reader = createNativePriceReader(createNativeSystemPreferences());
const frame = { left: 40, top: 200, width: 300, height: 120 };
const cornerPoints = [
  { x: 40, y: 210 },
  { x: 335, y: 200 },
  { x: 340, y: 310 },
  { x: 45, y: 320 },
];
const word = { text: '4.99', frame: { ...frame, width: 220 }, cornerPoints };
const expectedLine = {
  text: '4.99',
  height: 120,
  frame,
  cornerPoints,
  elements: [word],
};

function readBlocks(blocks) {
  recognize.mockResolvedValue({ text: '', blocks });
  return reader.readLines(`${CONTAINER}/tag.jpg`);
}

test("flattens ML Kit's blocks, whose geometry is optional", async () => {
  const recognizedLanguages = [{ languageCode: 'und' }];
  const lines = [
    { text: 'Milk', recognizedLanguages, elements: [{ text: 'Milk' }] },
    {
      text: '4.99',
      frame,
      cornerPoints,
      recognizedLanguages,
      elements: [word],
    },
  ];
  expect(
    await readBlocks([{ text: 'Milk\n4.99', lines, recognizedLanguages }]),
  ).toEqual([
    { text: 'Milk', height: 0, elements: [{ text: 'Milk' }] },
    expectedLine,
  ]);
});

test("reads Vision's single-line blocks", async () => {
  const line = {
    text: '4.99',
    frame,
    cornerPoints,
    elements: [word],
    recognizedLanguages: [],
  };
  const block = { text: '4.99', frame, lines: [line], recognizedLanguages: [] };
  expect(await readBlocks([block, block])).toEqual([
    expectedLine,
    expectedLine,
  ]);
});

test.each([
  ['DE', 'Latin'],
  ['JP', 'Japanese'],
  ['KR', 'Korean'],
  ['TW', 'Chinese'],
])(
  'passes a file URI and, in region %s, the %s script',
  async (region, script) => {
    nativeModules.RNLocalize.getCountry.mockReturnValueOnce(region);
    expect(await readBlocks([])).toEqual([]);
    expect(recognize).toHaveBeenCalledWith(`${CONTAINER_URI}/tag.jpg`, script);
  },
);

test.each(['Text recognition failed', 'unreadable_image'])(
  'rejects with the native error %s',
  async code => {
    recognize.mockRejectedValue(createNativeError(code, 'missing file'));
    await expect(reader.readLines('/missing.jpg')).rejects.toMatchObject({
      code,
    });
  },
);
