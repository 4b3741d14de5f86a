import { act, screen } from '@testing-library/react-native';
import { openStorage } from '../../src/data/openStorage';
import { createDefaultSettings } from '../../src/modules/settings/defaultSettings';
import { createItemDraft } from '../../src/modules/trips/items';
import { createFakeServices, US_LOCALE } from '../fakes/services';
import {
  advanceTime,
  expectText,
  fillField,
  pressButton,
  renderApp,
} from './renderApp';

const EAN = { format: 'ean-13', value: '4006381333931' };
const SOUP = { name: 'Soup', productKey: `0${EAN.value}` };
const MULTI_BUY = { type: 'multiBuy', count: 3, totalMinor: 500 };

/** Opens the scanner in a trip at Corner Market with a limit of 20.00, and returns `detectCode`. */
async function openScanner({
  items = [],
  taxRates = [],
  earlierItems = [],
  earlierStoreName = 'Corner Market',
} = {}) {
  const services = createFakeServices();
  const storage = await openStorage(services, {
    defaultSettings: createDefaultSettings(US_LOCALE),
  });
  async function startTrip(storeName, tripItems) {
    const { id } = await storage.trips.startTrip({
      storeName,
      taxRates,
      budgetMinor: 2000,
      indicatorStyle: 'bar',
    });
    for (const item of tripItems) {
      await storage.items.addItem(id, createItemDraft(item));
    }
    return id;
  }
  await storage.settings.updateSettings({ onboardingDone: true });
  if (earlierItems.length > 0) {
    await storage.trips.finishTrip(
      await startTrip(earlierStoreName, earlierItems),
    );
    await advanceTime(1000);
  }
  await startTrip('Corner Market', items);
  await storage.close();
  renderApp(services);
  await pressButton('Scan code');
  return code => act(async () => services.camera.viewProps.onCodeScanned(code));
}

test('twenty detections and a double tap add one item', async () => {
  const detectCode = await openScanner();
  for (let index = 0; index < 20; index++) {
    await detectCode({ format: 'qr', value: 'name=Tea;price=4' });
  }
  await pressButton('Add', { tapCount: 2 });
  await advanceTime(900);
  expect(screen.getByLabelText('Add')).toBeDisabled();
  await advanceTime(100);
  expect(screen.getByLabelText('Add')).toBeEnabled();
  await expectText('$4.00 of $20.00');
  await expectText(/^1 in (basket|cart)$/);
});

test('pricing a new code returns to the camera with its warning, where its EAN-13 form raises the quantity', async () => {
  const detectCode = await openScanner();
  await detectCode({ format: 'upc-a', value: '012345000065' });
  await pressButton('Add');
  await fillField('Unit price', '18');
  await pressButton('Save');
  await expectText('$18.00 of $20.00');
  await expectText(/90% of your limit/);
  await detectCode({ format: 'ean-13', value: '0012345000065' });
  await pressButton('Add');
  await expectText(/^2 in (basket|cart)$/);
  await pressButton('Undo');
  await expectText('$18.00 of $20.00');
});

test.each([167, 189])(
  'rescanning 3 for 5.00 at %i each up to 6 gives 10.00',
  async unitPriceMinor => {
    const detectCode = await openScanner({
      items: [{ ...SOUP, unitPriceMinor, quantity: 3, offer: MULTI_BUY }],
    });
    const costs = [unitPriceMinor, unitPriceMinor, 500 - 2 * unitPriceMinor];
    for (const costMinor of costs) {
      await detectCode(EAN);
      await expectText(`Adds $${(costMinor / 100).toFixed(2)}`);
      await pressButton('Add');
      await advanceTime(1000);
    }
    await expectText('$10.00 of $20.00');
  },
);

test('a rescan does not inherit a discount', async () => {
  const detectCode = await openScanner({
    items: [
      {
        ...SOUP,
        unitPriceMinor: 400,
        discountType: 'percent',
        discountValue: '50',
      },
    ],
  });
  await detectCode(EAN);
  await expectText('Adds $4.00');
  await expectText('Without the earlier discount');
  await pressButton('Add');
  await expectText('$6.00 of $20.00');
});

test('the cost includes the recalled deposit and tax', async () => {
  const detectCode = await openScanner({
    taxRates: ['10'],
    earlierItems: [
      { ...SOUP, unitPriceMinor: 200, depositMinor: 25, taxRateIndex: 0 },
    ],
  });
  await detectCode(EAN);
  await expectText('Adds $2.45');
  await expectText('With $0.25 deposit · With tax');
  await pressButton('Add');
  await expectText('$2.45 of $20.00');
});

describe('an earlier offer', () => {
  const earlierItems = [{ ...SOUP, unitPriceMinor: 189, offer: MULTI_BUY }];

  test('is displayed and can be removed', async () => {
    const detectCode = await openScanner({ earlierItems });
    await detectCode(EAN);
    await expectText('3 for $5.00');
    await pressButton('Remove offer');
    for (let index = 0; index < 3; index++) {
      await detectCode(EAN);
      await pressButton('Add');
      await advanceTime(1000);
    }
    await expectText('$5.67 of $20.00');
  });

  test('does not apply at another store', async () => {
    const detectCode = await openScanner({
      earlierItems,
      earlierStoreName: 'Aldi',
    });
    await detectCode(EAN);
    await expectText('Adds $1.89');
    expect(screen.queryByText('3 for $5.00')).toBeNull();
  });
});

test('a product sold by weight asks for the weight', async () => {
  const detectCode = await openScanner({
    earlierItems: [
      {
        productKey: '00896247001111',
        unitPriceMinor: 320,
        saleUnit: 'kg',
        quantity: 0.75,
      },
    ],
  });
  await detectCode({ format: 'gs1-data-bar', value: '0100896247001111' });
  await expectText('$3.20/kg');
  await pressButton('Enter weight');
  await fillField('Weight', '500 g');
  await pressButton('Save');
  await expectText('$1.60 of $20.00');
});

test('an unpriced item of an earlier trip gives its name', async () => {
  const detectCode = await openScanner({ earlierItems: [SOUP] });
  await detectCode(EAN);
  await expectText('Soup');
  await expectText('No price yet');
});

test('an unpriced item of this trip is raised and then priced in place', async () => {
  const detectCode = await openScanner({ items: [SOUP] });
  await detectCode(EAN);
  await pressButton('Add');
  await expectText(/^2 in (basket|cart)$/);
  await pressButton('Type price');
  await fillField('Unit price', '3');
  await pressButton('Save');
  await expectText('$6.00 of $20.00');
});

test('a weighed label reuses the name and suggests its own price', async () => {
  const detectCode = await openScanner();
  await detectCode({ format: 'upc-a', value: '212345807491' });
  await pressButton('Add');
  await fillField('Name', 'Turkey');
  await pressButton('Use $7.49 from the label');
  await pressButton('Save');
  await expectText('$7.49 of $20.00');

  await detectCode({ format: 'upc-a', value: '212345612088' });
  await pressButton('Add');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Turkey');
  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('');
  await pressButton('Use $12.08 from the label');
  await pressButton('Save');
  await expectText('$19.57 of $20.00');
});

test.each(['2860050', '02860050040672'])(
  'a label of unknown layout recalls the name stored under %s, and asks for the price',
  async productKey => {
    const detectCode = await openScanner({
      earlierItems: [{ name: 'Comté', productKey, unitPriceMinor: 620 }],
    });
    await detectCode({ format: 'ean-13', value: '2860050123108' });
    expect(await screen.findByTestId('code-offer')).toHaveTextContent(
      /Comté.*Needs price/,
    );
  },
);

test.each([
  ['Corner Market', 'Quark'],
  ['Lidl', 'New product'],
])(
  'a store-assigned EAN-8 named at %s displays %j',
  async (earlierStoreName, expectedText) => {
    const detectCode = await openScanner({
      earlierStoreName,
      earlierItems: [
        { name: 'Quark', productKey: '00000020450489', unitPriceMinor: 99 },
      ],
    });
    await detectCode({ format: 'ean-8', value: '20450489' });
    await expectText(expectedText);
  },
);

test('the product is cleared when no code is readable, and can be restored', async () => {
  const detectCode = await openScanner({
    earlierItems: [{ ...SOUP, unitPriceMinor: 189 }],
  });
  await detectCode(EAN);
  await expectText('Soup');
  await advanceTime(2000);
  expect(screen.queryByLabelText('Add')).toBeNull();
  expect(screen.getByLabelText('Type price')).toBeOnTheScreen();
  await pressButton('Last scan');
  await advanceTime(5000);
  await pressButton('Add');
  await expectText('$1.89 of $20.00');
});

test.each([
  ['empty', ' ', 'This code is empty'],
  ['oversized', 'x'.repeat(8001), 'A code can hold at most 8000 characters.'],
])('an %s payload gets a message', async (_kind, value, expectedText) => {
  const detectCode = await openScanner();
  await detectCode({ format: 'qr', value });
  await expectText(expectedText);
  expect(screen.queryByLabelText('Add')).toBeNull();
});
