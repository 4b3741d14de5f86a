import { toItemFormValues } from '../../../src/modules/forms/itemForm';
import {
  applyScannedTag,
  applySuggestion,
  changeSaleUnit,
} from '../../../src/modules/forms/itemPrefill';
import { createItemDraft } from '../../../src/modules/trips/items';
import { DOLLAR } from '../money/fixtures';

const MULTI_BUY_TAG = {
  name: 'Tomatoes',
  unitPriceMinor: 167,
  quantity: 3,
  offer: { type: 'multiBuy', count: 3, totalMinor: 500 },
  depositMinor: 25,
};
const APPLES = {
  name: 'Apples',
  unitPriceMinor: 149,
  saleUnit: 'lb',
  taxRateIndex: null,
};
const WATER = {
  name: 'Water',
  unitPriceMinor: 89,
  depositMinor: 25,
  taxRateIndex: 0,
};

function applyInOrder(applyPrefill, typedValues, prefills) {
  return prefills.reduce(
    (values, prefill, index) => ({
      ...values,
      ...applyPrefill(values, prefill, prefills[index - 1] ?? {}, DOLLAR),
    }),
    { ...toItemFormValues(createItemDraft(), DOLLAR), ...typedValues },
  );
}

test.each([
  ['1', 'each', 'kg', ''],
  ['0.75', 'each', 'kg', '0.75'],
  ['250', '100g', 'kg', '0.25'],
  ['1', 'lb', 'oz', '16'],
  ['250', '100g', 'each', '1'],
])(
  '%s of %s becomes, per %s, %j',
  (quantity, saleUnit, targetUnit, expected) => {
    expect(
      changeSaleUnit({ quantity, saleUnit }, targetUnit, DOLLAR).quantity,
    ).toBe(expected);
  },
);

describe('applyScannedTag', () => {
  test.each([
    [
      {
        name: 'Tins',
        quantity: '24',
        discount: { type: 'fixed', value: '0.20' },
      },
      MULTI_BUY_TAG,
    ],
    [
      { saleUnit: 'kg', quantity: '0.75' },
      { unitPriceMinor: 167, quantity: 1 },
    ],
    [{ deposit: '0.15' }, { unitPriceMinor: 167 }],
  ])('keeps the typed %j', (typedValues, tag) => {
    expect(applyInOrder(applyScannedTag, typedValues, [tag])).toMatchObject({
      ...typedValues,
      unitPrice: '1.67',
    });
  });

  test('replaces what an earlier tag supplied', () => {
    const tags = [MULTI_BUY_TAG, { name: 'Bread', unitPriceMinor: 499 }];
    expect(applyInOrder(applyScannedTag, {}, tags)).toMatchObject({
      name: 'Bread',
      quantity: '1',
      offer: { type: 'none' },
      deposit: null,
    });
  });

  test.each([
    [undefined, ''],
    [2.5, '250'],
  ])(
    'a price per 100 g with quantity %s gives the weight %j',
    (quantity, expected) => {
      const tag = {
        unitPriceMinor: 129,
        saleUnit: '100g',
        ...(quantity && { quantity }),
      };
      expect(applyInOrder(applyScannedTag, {}, [tag]).quantity).toBe(expected);
    },
  );
});

describe('applySuggestion', () => {
  test('fills the name, price, deposit and tax choice', () => {
    expect(
      applyInOrder(applySuggestion, { name: 'Wa' }, [WATER]),
    ).toMatchObject({
      name: 'Water',
      unitPrice: '0.89',
      deposit: '0.25',
      taxRateIndex: 0,
    });
  });

  test('keeps a typed price', () => {
    expect(
      applyInOrder(applySuggestion, { unitPrice: '1.6' }, [WATER, APPLES])
        .unitPrice,
    ).toBe('1.6');
  });

  test('replaces what an earlier suggestion supplied', () => {
    expect(applyInOrder(applySuggestion, {}, [WATER, APPLES])).toMatchObject({
      unitPrice: '1.49',
      saleUnit: 'lb',
      quantity: '',
      deposit: null,
      taxRateIndex: null,
    });
  });
});
