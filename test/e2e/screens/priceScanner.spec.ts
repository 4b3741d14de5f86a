import { testScreens } from '../support/testScreens';

testScreens(
  'price scanner',
  async ({ app, preview, content, inspectState }) => {
    await app.startTrip(content.limit, content.storeName);
    await preview.chooseSample('raisedCentsTag');
    await app.pressButton('Scan price');
    await inspectState('price-live');
    await app.captureTag();
    await inspectState('price-candidates');
    await app.pressButton('Retake');
    await preview.chooseSample('weightTag');
    await app.captureTag();
    await inspectState('price-none');
    await app.pressButton('Close');
  },
);
