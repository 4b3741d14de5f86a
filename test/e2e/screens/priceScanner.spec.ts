import { testScreens } from '../support/testScreens';

testScreens(
  'price scanner',
  async ({ app, preview, content, inspectState }) => {
    await app.startTrip(content.limit, content.storeName);
    await preview.chooseSample('emptyShelf');
    await app.pressButton('Scan price');
    await inspectState('price-searching');
    await app.captureTag();
    await inspectState('price-none');
    await preview.chooseSample('multiBuyTag');
    await app.pressButton('Retake');
    await app.getButton('Increase quantity').click({ timeout: 90_000 });
    await inspectState('price-live-offer');
    for (const sampleId of [
      'loyaltyTag',
      'depositTag',
      'wornTag',
      'weightTag',
    ]) {
      await preview.chooseSample(sampleId);
      await app.captureTag();
      await inspectState(`price-${sampleId}`);
      await app.pressButton('Retake');
    }
    await app.pressButton('Close');
  },
);
