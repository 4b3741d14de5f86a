import { fillPriceFormat, testScreens } from '../support/testScreens';

testScreens(
  'onboarding',
  async ({ app, content, inspectState }) => {
    for (const name of ['scanning', 'budget', 'privacy']) {
      await app.getButton('Next').waitFor();
      await inspectState(`onboarding-${name}`);
      await app.pressButton('Next');
    }
    await fillPriceFormat(app, content);
    await inspectState('onboarding-prices');
    await app.pressButton('Start');
    const emptyTitles = [
      ['History', 'Finished trips appear here'],
      ['Analytics', 'No spending to show yet'],
      ['Shop', 'No trips yet'],
    ];
    for (const [tab, title] of emptyTitles) {
      await app.openTab(tab);
      await app.getHeading(title).waitFor();
      await inspectState(`${tab.toLowerCase()}-empty`);
    }
  },
  { startsAtOnboarding: true },
);
