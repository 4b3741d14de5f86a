import fc from 'fast-check';
import { selectDisplayedVote } from '../../../src/modules/liveReading/selectDisplayedVote';
import { stabilizeReadings } from '../../../src/modules/liveReading/stabilizeReadings';
import { parseFrame } from '../../../src/scanning/readFrame';
import { createSyntax, stackLines } from '../priceTags/tagLines';

const MILK = 'Whole milk 1 L | $1.29@60';
const MISREAD_MILK = 'Whole milk 1 L | $7.29@60';
const COFFEE = 'Ground coffee 500 g | $6.49@60';
const BLURRED = '';

const parseLayouts = layouts =>
  layouts.map(layout =>
    parseFrame(stackLines(layout), createSyntax('$'), undefined),
  );

function summarizeVote({ reading, status }) {
  const amounts = reading.candidates.map(({ amountMinor }) => amountMinor);
  return { ...reading, status, amounts };
}

const stabilize = (...layouts) =>
  summarizeVote(stabilizeReadings(parseLayouts(layouts)));

/** The panel's vote after each frame. */
function listDisplayedVotes(...layouts) {
  let displayed = null;
  return layouts.map((_, index) => {
    const frames = parseLayouts(layouts.slice(0, index + 1));
    displayed = selectDisplayedVote(
      displayed,
      stabilizeReadings(frames),
      frames,
    );
    return displayed;
  });
}

const listDisplayedPrices = (...layouts) =>
  listDisplayedVotes(...layouts).map(
    vote => vote && summarizeVote(vote).amounts[0],
  );

describe('stabilizeReadings', () => {
  test.each([
    ['no frame', [], 'pending'],
    ['one frame', [MILK], 'pending'],
    ['two frames', [MILK, MILK], 'stable'],
    ['a blurred frame between two', [MILK, BLURRED, MILK], 'stable'],
    ['a tie', [MILK, MISREAD_MILK], 'pending'],
    ['an outvoted misread', [MISREAD_MILK, MILK, MILK, MILK], 'stable'],
    ['a tag that has left the view', [MILK, MILK, BLURRED], 'pending'],
  ])('%s', (_title, layouts, expectedStatus) => {
    expect(stabilize(...layouts).status).toBe(expectedStatus);
  });

  test('a lasting disagreement is doubtful and offers both prices', () => {
    const { status, amounts } = stabilize(
      MILK,
      MISREAD_MILK,
      MISREAD_MILK,
      MILK,
      MILK,
    );
    expect({ status, amounts }).toEqual({
      status: 'doubtful',
      amounts: [129, 729],
    });
  });

  test('a name that every frame misreads differently does not delay the price', () => {
    expect(
      stabilize(
        'Sparklng lemonaoe 75c1 | $2.40@60',
        'Spanking lenorade 75d | $2.40@60',
      ).status,
    ).toBe('stable');
  });

  test('three frames confirm raised cents', () => {
    const layout = 'Peanut butter | Smooth | 349@60';
    expect(stabilize(layout, layout).status).toBe('pending');
    expect(stabilize(layout, layout, layout).status).toBe('stable');
  });

  test.each([
    ['a fragment', '35'],
    ['a misread cent sign', '994'],
    ['a multi-buy without its connector', '412'],
  ])('repeating %s does not confirm it', (_title, digits) => {
    const layout = `Peanut butter | ${digits}@60`;
    expect(stabilize(...Array(6).fill(layout)).status).toBe('doubtful');
  });

  test('the frames of an earlier tag never change the vote on the next', () => {
    const createFrames = (...layouts) =>
      fc.array(fc.constantFrom(...layouts), { minLength: 1, maxLength: 4 });
    fc.assert(
      fc.property(
        createFrames(
          COFFEE,
          BLURRED,
          'Rye bread | $1.29@60 | Buy 1 get 1 free',
          'Whole milk 2 L | $2.39@60',
        ),
        createFrames(MILK, MISREAD_MILK),
        (earlier, later) => {
          expect(stabilize(...earlier, ...later)).toEqual(stabilize(...later));
        },
      ),
      { seed: 12, numRuns: 60 },
    );
  });

  test.each([
    ['Strawberry yogurt 150g | $0.59@60', 'Peach yogurt 150g | $0.59@60'],
    ['Cider gold can | $7.49@60', 'Cider dry can | $7.49@60'],
    ['Fresh milk 1.5% | $0.99@60', 'Fresh milk 3.5% | $0.99@60'],
    ['In stock 2027-01 aisle | $4.35@60', 'In stock 2027-01 aisle | $8.79@60'],
  ])('"%s" has no vote on its neighbour "%s"', (earlier, later) => {
    expect(stabilize(earlier, earlier, earlier, later)).toEqual(
      stabilize(later),
    );
  });

  test('a tag whose name is outside the framing box becomes stable', () => {
    const framingBox = { left: 0, top: 22, width: 300, height: 100 };
    const frames = [MILK, MILK].map(layout =>
      parseFrame(stackLines(layout), createSyntax('$'), framingBox),
    );
    expect(summarizeVote(stabilizeReadings(frames))).toMatchObject({
      status: 'stable',
      amounts: [129],
      suggestedName: 'Whole milk 1 L',
    });
  });

  test('suggests a weak name only when a second frame shows it', () => {
    const [named, unnamed] = ['Basil | $1.29@60', '$1.29@60'];
    expect(stabilize(named, unnamed)).toMatchObject({
      status: 'stable',
      suggestedName: null,
    });
    expect(stabilize(named, unnamed, named).suggestedName).toBe('Basil');
  });

  test('keeps the name, offer and deposit that one frame missed', () => {
    expect(
      stabilize(
        'Sparkling water | $0.89@60 | Buy 1 get 1 free | plus $0.25 deposit',
        'Sparkling water | $0.89@60',
        '$0.89@60',
      ),
    ).toMatchObject({
      suggestedName: 'Sparkling water',
      depositMinor: 25,
      candidates: [{ offer: { type: 'buyGet' } }],
    });
  });

  test('a frame that read only the card price does not outvote the regular one', () => {
    const cardOnly = 'Olive oil | Member price | $6.50@60';
    const whole = `${cardOnly} | Regular price $8.25`;
    expect(stabilize(cardOnly, cardOnly, whole, whole)).toMatchObject({
      status: 'stable',
      amounts: [825, 650],
    });
  });

  test('frames that miss the price with tax do not confirm the one before tax', () => {
    const netOnly = 'Paper plates | $10.50@60';
    const whole = `${netOnly} | $12.60 inc. VAT`;
    expect(stabilize(whole, netOnly, netOnly, netOnly).amounts[0]).toBe(1260);
  });
});

describe('selectDisplayedVote', () => {
  test('survives one blurred or misread frame, and clears after two', () => {
    expect(
      listDisplayedPrices(MILK, MILK, MISREAD_MILK, MILK, BLURRED, BLURRED),
    ).toEqual([null, 129, 129, 129, 129, null]);
  });

  test.each([
    ['its card price', 'Olive oil | Extra virgin | $6.50@60'],
    ['a fragment', 'Olive oil | Extra virgin | $8@60'],
    ['an uncertain number', 'Olive oil | Extra virgin | 65@60'],
  ])('stays while frames of the tag read only %s', (_title, partial) => {
    const whole =
      'Olive oil | Extra virgin | Member price | $6.50@60 | Regular price $8.25';
    expect(listDisplayedPrices(whole, whole, partial, partial)).toEqual([
      null,
      825,
      825,
      825,
    ]);
  });

  test("clears for a neighbour whose regular price equals the tag's card price", () => {
    const tag = 'Member price | $6.50@60 | Regular price $7.50';
    const neighbour = 'Member price | $5.50@60 | Regular price $6.50';
    expect(
      listDisplayedPrices(tag, tag, neighbour, neighbour).at(-1),
    ).toBeNull();
  });

  test('clears at the first frame of another tag', () => {
    expect(listDisplayedPrices(MILK, MILK, COFFEE, COFFEE)).toEqual([
      null,
      129,
      null,
      649,
    ]);
  });

  test.each(['Grouna', 'Grond'])(
    'the misread "%s" does not change the panel',
    word => {
      const votes = listDisplayedVotes(
        COFFEE,
        COFFEE,
        `${word} coffee 500 g | $6.49@60`,
      );
      expect(votes[2]).toBe(votes[1]);
    },
  );

  test('follows a shorter name at the same price', () => {
    const [chocolate, plain] = [
      'Chocolate oat drink | $1.99@60',
      'Oat drink | $1.99@60',
    ];
    expect(
      listDisplayedVotes(chocolate, chocolate, plain, plain)[3].reading
        .suggestedName,
    ).toBe('Oat drink');
  });
});
