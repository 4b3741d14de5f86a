import sharp from 'sharp';
import { expect, test } from './support/appTest';

test('a swiped item returns with its position and photo on Undo', async ({
  app,
  page,
}) => {
  await app.startTrip('50');
  await app.addItem({ price: '1' });
  await app.addItemWithPhoto({ price: '2' });
  await app.addItem({ price: '4' });
  await app.swipeRowLeft('Item 2');
  await expect(app.getAlert('Removed Item 2')).toBeVisible();
  await app.expectTotal('€5.00');
  await app.pressButton('Undo');
  await expect(page.getByRole('button', { name: /^Item \d/ })).toHaveText([
    /Item 3/,
    /Item 2/,
    /Item 1/,
  ]);
  await expect(app.getRow('Item 2').locator('img')).toHaveJSProperty(
    'complete',
    true,
  );
  await page.reload();
  await app.expectTotal('€7.00');
});

test('Home and the tab bar lead back to the active trip', async ({ app }) => {
  await app.startTrip('50', 'Corner Market');
  await app.pressButton('Back');
  await app.pressButton('Continue trip');
  await app.pressButton('Back');
  await app.openTab('History');
  await app.openTab('Shop');
  await app.pressButton('Back');
  await expect(app.getButton('Continue trip')).toBeVisible();
  await app.pressButton('Scan price');
  await app.pressButton('Close');
  await expect(app.getHeading('Corner Market')).toBeVisible();
});

test('the setup sheet validates, suggests stores and keeps dismissed text', async ({
  app,
}) => {
  await app.completeTrip('20', 'MÜLLER', [{ price: '1' }]);
  await app.getButton('Start trip').first().click();
  await app.getField('Budget limit').fill('0');
  await app.pressButton('Start');
  await expect(app.getAlert('greater than 0')).toBeVisible();
  await app.getField('Budget limit').fill('');
  await app.getField('Budget limit').pressSequentially('150,000,000');
  await app.getField('Store (optional)').fill('mul');
  await app.answerDialog('Close');
  await app.getButton('Start trip').last().click();
  await app.pressButton('MÜLLER');
  await app.answerDialog('Start');
  await app.page.reload();
  await expect(app.getHeading('MÜLLER')).toBeVisible();
  await expect(app.getText('€150,000,000.00')).toHaveCount(2);
});

test('editing the limit warns, and raising it re-arms the warning', async ({
  app,
}) => {
  async function setLimit(limit) {
    await app.pressButton('Trip menu');
    await app.answerDialog('Edit trip');
    await app.getField('Budget limit').fill(limit);
    await app.answerDialog('Save');
  }
  await app.startTrip('50');
  await app.addItem({ price: '19' });
  await setLimit('20');
  await expect(app.getAlert('€1.00 left')).toBeVisible();
  await setLimit('40');
  await app.addItem({ price: '21' });
  await expect(app.getAlert('reached your limit exactly')).toBeVisible();
});

test('a dismissed Edit trip sheet asks before it drops changes', async ({
  app,
}) => {
  await app.startTrip('50');
  await app.pressButton('Trip menu');
  await app.answerDialog('Edit trip');
  await app.getField('Store (optional)').fill('Green Grocer');
  await app.answerDialog('Close');
  await app.answerDialog('Keep editing');
  await app.answerDialog('Save');
  await expect(app.getHeading('Green Grocer')).toBeVisible();
});

test('a new item scrolls into view', async ({ app }) => {
  await app.startTrip('50');
  for (let index = 0; index < 10; index++) {
    await app.addItem({ price: '1' });
  }
  await app.getRow('Item 1').scrollIntoViewIfNeeded();
  await app.addItem({ price: '1' });
  await expect(app.getRow('Item 11')).toBeInViewport();
});

test('the editor asks before it drops changes', async ({ app }) => {
  await app.startTrip('50');
  await app.addItem({ price: '2', name: 'Eggs' });
  await app.getRow('Eggs').click();
  await app.pressButton('Increase quantity');
  await app.pressButton('Back');
  await app.answerDialog('Keep editing');
  await expect(app.getField('Quantity')).toHaveValue('2');
  await app.pressButton('Back');
  await app.answerDialog('Discard');
  await app.expectTotal('€2.00');
});

test('a gallery photo is stored upright, and its replacement shows at once', async ({
  app,
}) => {
  async function attachPhoto(width, height) {
    const buffer = await sharp({
      create: { width, height, channels: 3, background: 'red' },
    })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    await app.getRow('Eggs').click();
    await app.chooseFile('Gallery', {
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      buffer,
    });
    await expect(
      app.page.getByRole('img', { name: 'Item photo' }).locator('img'),
    ).toHaveJSProperty('naturalWidth', height);
    await app.saveItem();
  }
  await app.startTrip('50');
  await app.addItem({ price: '2', name: 'Eggs' });
  const thumbnail = app.getRow('Eggs').locator('img');
  await attachPhoto(4000, 2000);
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 640);
  await expect(thumbnail).toHaveJSProperty('naturalHeight', 1280);
  await attachPhoto(300, 200);
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 200);

  await app.getRow('Eggs').click();
  await app.pressButton('Remove photo');
  await app.saveItem();
  await expect(thumbnail).toHaveCount(0);
});

test('a denied library leaves the camera, and low space drops only the photo', async ({
  app,
  preview,
}) => {
  await preview.setSwitch('photoLibraryDenied', 'on');
  await app.startTrip('50');
  await app.pressButton('Add manually');
  await app.fillItem({ price: '2' });
  await app.pressButton('Gallery');
  await expect(app.getAlert('only the camera can add a photo')).toBeVisible();
  await expect(app.getButton('Gallery')).toHaveCount(0);
  await app.pressButton('Camera');
  await app.getButton('Remove photo').waitFor();
  await preview.setSwitch('lowSpace', 'on');
  await app.saveItem();
  await expect(
    app.getAlert('Storage is full, so the item was saved without the photo'),
  ).toBeVisible();
  await app.expectTotal('€2.00');
});

test('reopening and deleting a trip update Home, History and Analytics', async ({
  app,
}) => {
  async function expectSpending(total, tripCountText) {
    await app.openTab('Analytics');
    await expect(app.getByTestId('range-total')).toHaveText(total);
    await app.openTab('History');
    await expect(app.getText(tripCountText)).toBeVisible();
  }
  await app.completeTrip('20', 'Green Grocer', [{ price: '1' }]);
  await app.completeTrip('20', 'Corner Market', [
    { price: '4', notes: 'Ripe ones' },
  ]);
  await expect(app.getByTestId('month-total')).toHaveText('€5.00');
  await expectSpending('€5.00', '2 trips');

  await app.getRow('Corner Market').click();
  await app.getRow('Item 1').click();
  await expect(app.dialog).toContainText('Ripe ones');
  await app.answerDialog('Close');
  await app.pressButton('Reopen');
  await app.pressButton('Trip menu');
  await app.answerDialog('Discard trip');
  await expect(app.dialog).toContainText('will also leave History');
  await app.answerDialog('Keep shopping');
  await app.pressButton('Back');
  await expectSpending('€1.00', '1 trip');

  await app.getRow('Green Grocer').click();
  await app.pressButton('Reopen');
  await expect(app.dialog).toContainText('Another trip is in progress');
  await app.answerDialog('OK');
  await app.pressButton('Delete trip');
  await app.answerDialog('Delete');
  await expect(app.getHeading('Finished trips appear here')).toBeVisible();

  await app.openTab('Shop');
  await app.finishTrip();
  await app.pressButton('Back');
  await expect(app.getByTestId('month-total')).toHaveText('€4.00');
  await expectSpending('€4.00', '1 trip');
});

test('one Undo restores two swiped rows after a menu and a dialog', async ({
  app,
}) => {
  await app.startTrip('50');
  for (const price of ['1', '2', '4']) {
    await app.addItem({ price });
  }
  await app.swipeRowLeft('Item 3');
  await app.expectTotal('€3.00');
  await app.swipeRowLeft('Item 1');
  await app.expectTotal('€2.00');
  await app.pressButton('Trip menu');
  await app.answerDialog('Discard trip');
  await app.answerDialog('Keep shopping');
  await app.pressButton('Undo');
  await app.expectTotal('€7.00');
});

test('a finished trip changes its date and store while another is active', async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime('2031-03-20T12:00Z');
  await app.completeTrip('20', 'Green Grocer', [{ price: '3' }]);
  await app.startTrip('20');
  await app.pressButton('Back');
  await app.getRow('Green Grocer').click();
  await app.pressButton('Change date or store');
  await app.getField('Store (optional)').fill('Harbour Foods');
  await expect(app.getRadio('21 March 2031')).toBeDisabled();
  await app.pressButton('Previous month');
  await app.getRadio('27 February 2031').click();
  await app.answerDialog('Save');
  await expect(app.getText(/^27 Feb 2031, \S+ – \S+$/)).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getRow('Harbour Foods')).toContainText('27 Feb');
});

test('a reopened trip says that its paid total still counts', async ({
  app,
}) => {
  await app.completeTrip('50', 'Green Grocer', [{ price: '10' }]);
  await app.getRow('Green Grocer').click();
  await app.pressButton('Check the receipt');
  await app.pressButton('Type the total');
  await app.getField('Total on the receipt').fill('12');
  await app.answerDialog('Compare');
  await app.pressButton('Save €12.00 as paid');
  await app.pressButton('Reopen');
  await expect(app.getText(/^The paid total, €12\.00,/)).toBeVisible();
  await app.pressButton('Finish');
  await expect(app.dialog).toContainText('The paid total, €12.00,');
});
