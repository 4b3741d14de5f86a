import { testScreens } from '../support/testScreens';

testScreens('products', async ({ app, preview, content, inspectState }) => {
  await app.openTab('History');
  await app.completeTrip(content.limit, content.storeName, [
    { name: content.itemName, price: content.price },
  ]);
  await app.openTab('History');
  await app.getRadio('Products').click();
  await app.getRow(content.itemName).click();
  await inspectState('product-bought-once');

  await preview.loadHistory('oneYear');
  await app.openTab('History');
  await app.getRadio('Products').click();
  await inspectState('products');
  await app.getField('Search products').fill('xylophone');
  await app.getHeading('No products match').waitFor();
  await inspectState('products-no-results');
  await app.getField('Search products').fill('milk');
  await app.getRow('Whole milk 2 L').click();
  await inspectState('product');
  await app.getText('Cheapest').scrollIntoViewIfNeeded();
  await inspectState('product-stores');
  await app.pressButton('Show earlier purchases');
  await inspectState('product-purchases');

  await app.pressButton('Product menu');
  await app.pressButton('Rename');
  await app.getField('Name').fill('');
  await app.pressButton('Save');
  await inspectState('product-rename');
  await app.getField('Name').fill('Hummus');
  await app.pressButton('Save');
  await app.getHeading('Merge these products?').waitFor();
  await inspectState('product-merge-question');
  await app.answerDialog('Merge');
  await app.pressButton('Product menu');
  await inspectState('product-menu');
  await app.getRow('Merge').click();
  await app.getHeading('Merge with').waitFor();
  await inspectState('product-merge');
});
