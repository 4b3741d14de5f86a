import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  expectText,
  fillField,
  pressButton,
  renderActiveTrip,
  setAppState,
} from './renderApp';

function detectCode(camera, format, value) {
  return act(async () => camera.viewProps.onCodeScanned({ format, value }));
}

describe('price scanner', () => {
  test('a double tap adds one item, and the warning joins Undo over the camera', async () => {
    const { fileSystem } = await renderActiveTrip([{ unitPriceMinor: 1400 }]);
    await pressButton('Scan price');
    await pressButton('Capture', { tapCount: 2 });
    await pressButton('Add & scan next', { tapCount: 2 });
    await expectText('$18.99 of $20.00');
    await expectText(/90% of your limit/);
    expect(screen.getByLabelText('Undo')).toBeOnTheScreen();
    expect(screen.getByLabelText('Capture')).toBeEnabled();
    expect([...fileSystem.files.keys()]).toEqual([]);
  });

  test('a late result does not replace a newer capture', async () => {
    const { priceReader } = await renderActiveTrip();
    let resolveFirstPass;
    jest
      .spyOn(priceReader, 'readLines')
      .mockReturnValueOnce(
        new Promise(resolve => (resolveFirstPass = resolve)),
      );
    await pressButton('Scan price');
    await pressButton('Capture');
    await expectText('Reading the tag…');
    await pressButton('Cancel');
    await pressButton('Capture');
    await act(async () => resolveFirstPass([{ text: '$1.11', height: 80 }]));
    expect(await screen.findByLabelText('$4.99')).toBeChecked();
    expect(screen.queryByLabelText('$1.11')).toBeNull();
  });

  test('a second scan in the editor replaces a multi-buy whole', async () => {
    const { priceReader } = await renderActiveTrip();
    await pressButton('Add manually');
    for (const [text, expectedNet] of [
      ['3 for $5.00', '$5.00'],
      ['$2.00', '$2.00'],
    ]) {
      priceReader.readLines = async () => [{ text, height: 80 }];
      await pressButton('Scan price');
      await pressButton('Capture');
      await pressButton('Use this price');
      expect(await screen.findByTestId('net-price')).toHaveTextContent(
        expectedNet,
      );
    }
  });

  test('the rounding discount of a multi-buy follows the quantity', async () => {
    const { priceReader } = await renderActiveTrip();
    priceReader.readLines = async () => [{ text: '3 for $5.00', height: 80 }];
    await pressButton('Scan price');
    await pressButton('Capture');
    await pressButton('Add');
    await fillField('Quantity', '1');
    expect(screen.getByTestId('net-price')).toHaveTextContent('$1.67');
    await fillField('Quantity', '6');
    await pressButton('Save');
    await expectText('6 for $10.00');
  });

  test('an engine error offers typing and leaves no file', async () => {
    const { priceReader, fileSystem } = await renderActiveTrip();
    priceReader.readLines = () =>
      Promise.reject(new Error('Text recognition failed'));
    await pressButton('Scan price');
    await pressButton('Capture');
    await expectText('No price found – retake or type');
    await pressButton('Type price');
    expect(await screen.findByLabelText('Unit price')).toHaveDisplayValue('');
    expect([...fileSystem.files.keys()]).toEqual([]);
  });

  test('permission is checked again on return, and the background stops the camera', async () => {
    const { camera } = await renderActiveTrip();
    camera.isGranted = false;
    await pressButton('Scan price');
    await pressButton('Open settings');
    expect(camera.openSystemSettings).toHaveBeenCalledTimes(1);
    camera.isGranted = true;
    await setAppState('active');
    expect(camera.viewProps.isActive).toBe(true);
    await setAppState('background');
    expect(camera.viewProps.isActive).toBe(false);
  });
});

describe('code scanner', () => {
  test('twenty detections and a double tap add one item', async () => {
    const { camera } = await renderActiveTrip();
    await pressButton('Scan code');
    for (let index = 0; index < 20; index++) {
      await detectCode(camera, 'qr', 'name=Tea;price=4');
    }
    await pressButton('Add', { tapCount: 2 });
    await advanceTime(900);
    expect(screen.getByLabelText('Add')).toBeDisabled();
    await advanceTime(100);
    expect(screen.getByLabelText('Add')).toBeEnabled();
    await pressButton('Close');
    expect(
      await screen.findAllByLabelText('Tea, 1 × $4.00, $4.00'),
    ).toHaveLength(1);
  });

  test('a UPC-A and its EAN-13 form are one product, and Undo lowers the quantity', async () => {
    const { camera } = await renderActiveTrip();
    await pressButton('Scan code');
    await detectCode(camera, 'upc-a', '012345000065');
    await pressButton('Add');
    await fillField('Unit price', '2');
    await pressButton('Save');
    await pressButton('Scan code');
    await detectCode(camera, 'ean-13', '0012345000065');
    await pressButton('Add');
    await expectText('2 in basket');
    await pressButton('Undo');
    await expectText('$2.00 of $20.00');
  });

  test('a weighed label reuses the name and suggests its own price', async () => {
    const { camera } = await renderActiveTrip();
    await pressButton('Scan code');
    await detectCode(camera, 'upc-a', '212345807491');
    await pressButton('Add');
    await fillField('Name', 'Turkey');
    await pressButton('Use $7.49 from the label');
    await pressButton('Save');

    await pressButton('Scan code');
    await detectCode(camera, 'upc-a', '212345612088');
    await pressButton('Add');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Turkey');
    expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('');
    await pressButton('Use $12.08 from the label');
    await pressButton('Save');
    expect(await screen.findByTestId('trip-total')).toHaveTextContent('$19.57');
  });

  test.each([
    ['empty', ' ', 'This code is empty'],
    ['oversized', 'x'.repeat(8001), 'A code can hold at most 8000 characters.'],
  ])('an %s payload gets a message', async (_kind, value, expectedText) => {
    const { camera } = await renderActiveTrip();
    await pressButton('Scan code');
    await detectCode(camera, 'qr', value);
    await expectText(expectedText);
    expect(screen.queryByLabelText('Add')).toBeNull();
  });
});
