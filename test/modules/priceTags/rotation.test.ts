import {
  getBoundingFrame,
  getCenter,
} from '../../../src/modules/geometry/frames';
import { rotatePoint } from '../../../src/modules/geometry/rotation';
import { parsePriceTag } from '../../../src/modules/priceTags/parsePriceTag';
import { createLine, createSyntax, readTag } from './tagLines';

/** The line as an engine reports it: rotated corners, and the frame that bounds them. */
function rotateLine({ text, frame: { left, top, width, height } }, degrees) {
  const cornerPoints = [
    { x: left, y: top },
    { x: left + width, y: top },
    { x: left + width, y: top + height },
    { x: left, y: top + height },
  ].map(point => rotatePoint(point, (degrees * Math.PI) / 180));
  const frame = getBoundingFrame(cornerPoints);
  return { text, height: frame.height, frame, cornerPoints };
}

const TAG_LINES = [
  createLine('Roasted coffee beans', 20),
  createLine('Strong blend', 20, 0, 24),
  createLine('12', 90, 60, 60),
  createLine('49', 36, 154, 60),
];

test.each([0, 25, -25, 90, -90, 180])(
  'a tag rotated by %d° is read like a level one',
  degrees => {
    const { candidates, suggestedName } = readTag(
      '€',
      TAG_LINES.map(line => rotateLine(line, degrees)),
    );
    expect(suggestedName).toBe('Roasted coffee beans Strong blend');
    expect(candidates).toMatchObject([{ amountMinor: 1249 }]);

    const { x, y } = rotatePoint({ x: 125, y: 105 }, (degrees * Math.PI) / 180);
    expect(getCenter(candidates[0].frame)).toEqual({
      x: expect.closeTo(x),
      y: expect.closeTo(y),
    });
  },
);

test('codes along the edge of a level tag do not rotate it', () => {
  const codes = ['4471-0932-118', '12.05.2027', 'A17-0042-3'].map(
    (text, index) => rotateLine(createLine(text, 14, 0, -230 - 16 * index), 90),
  );
  const lines = [...TAG_LINES.map(line => rotateLine(line, 0)), ...codes];
  expect(readTag('€', lines).candidates).toMatchObject([{ amountMinor: 1249 }]);
});

test('the framing box selects between two sideways tags', () => {
  const lines = [
    createLine('Green tea', 20),
    createLine('3,49', 70, 0, 24),
    createLine('Black tea', 20, 500),
    createLine('2,19', 60, 500, 24),
  ].map(line => rotateLine(line, 90));
  const { candidates, suggestedName } = parsePriceTag(lines, {
    syntax: createSyntax('€'),
    framingBox: { left: -120, top: 470, width: 150, height: 180 },
  });
  expect([candidates[0].amountMinor, suggestedName]).toEqual([
    219,
    'Black tea',
  ]);
});
