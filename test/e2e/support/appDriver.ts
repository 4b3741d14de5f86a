import { readFileSync } from 'node:fs';
import { expect, type Locator, type Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { toPatternSource } from './germanLabels';

interface ItemInput {
  price?: string;
  name?: string;
  quantity?: string;
  discount?: ['Percent' | 'Fixed', string];
  notes?: string;
}

const SAVED_NOTICES = {
  zip: 'Backup saved',
  csv: 'CSV file saved',
  xlsx: 'Spreadsheet saved',
};

/** Drives the app through its visible labels. Independent of the test runner. */
export class AppDriver {
  readonly page: Page;
  readonly dialog: Locator;

  private readonly findTranslations?: (englishText: string) => string[];

  constructor(
    page: Page,
    findTranslations?: (englishText: string) => string[],
  ) {
    this.page = page;
    this.findTranslations = findTranslations;
    this.dialog = page.locator('[aria-modal=true]');
  }

  /** Matches `englishText` as the interface language displays it. */
  translateLabel(englishText: string | RegExp): string | RegExp {
    return typeof englishText === 'string' && this.findTranslations
      ? this.createPattern(englishText, '$')
      : englishText;
  }

  getButton(name: string | RegExp, scope: Locator | Page = this.page) {
    return scope.getByRole('button', {
      name: this.translateLabel(name),
      exact: true,
    });
  }

  getRadio(name: string | RegExp) {
    return this.page.getByRole('radio', {
      name: this.translateLabel(name),
      exact: true,
    });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', {
      name: this.translateLabel(name),
      exact: true,
    });
  }

  getHeading(name: string | RegExp) {
    return this.page.getByRole('heading', {
      name: this.translateLabel(name),
      exact: true,
    });
  }

  getAlert(text: string | RegExp) {
    return this.page
      .getByRole('alert')
      .filter(
        this.findTranslations
          ? { has: this.page.getByText(this.translateLabel(text)) }
          : { hasText: text },
      );
  }

  getText(text: string | RegExp) {
    return this.excludeInactive(
      this.page.getByText(this.translateLabel(text), { exact: true }),
    );
  }

  getByTestId(testId: string) {
    return this.excludeInactive(this.page.getByTestId(testId));
  }

  /** A list row's label starts with its title and a comma. */
  getRow(title: string) {
    return this.getButton(this.createPattern(title, ','));
  }

  pressButton(name: string | RegExp) {
    return this.getButton(name).click();
  }

  async answerDialog(buttonName: string) {
    const button = this.getButton(buttonName, this.dialog);
    await button.click();
    await button.waitFor({ state: 'detached' });
  }

  openTab(name: 'Shop' | 'History' | 'Analytics' | 'Settings') {
    return this.page
      .getByRole('tab', { name: this.translateLabel(name) })
      .click();
  }

  async skipOnboarding() {
    await this.pressButton('Skip');
    await this.pressButton('Start');
    await this.getButton('Start trip').first().waitFor();
  }

  async startTrip(limit: string, storeName = '') {
    await this.getButton('Start trip').first().click();
    await this.getField('Budget limit').fill(limit);
    await this.getField('Store (optional)').fill(storeName);
    await this.answerDialog('Start');
  }

  async fillItem({ price, name, quantity, discount, notes }: ItemInput) {
    if (discount) {
      await this.getRadio(discount[0]).click();
    }
    const values = {
      'Unit price': price,
      Name: name,
      Quantity: quantity,
      'Discount value': discount?.[1],
      Notes: notes,
    };
    for (const [label, value] of Object.entries(values)) {
      if (value !== undefined) {
        await this.getField(label).fill(value);
      }
    }
  }

  async saveItem() {
    await this.pressButton('Save');
    await this.getButton('Add manually').waitFor();
  }

  async addItem(item: ItemInput) {
    await this.pressButton('Add manually');
    await this.fillItem(item);
    await this.saveItem();
  }

  async addItemWithPhoto(item: ItemInput) {
    await this.pressButton('Add manually');
    await this.fillItem(item);
    await this.pressButton('Camera');
    await this.getButton('Remove photo').waitFor();
    await this.saveItem();
  }

  async captureTag() {
    await this.pressButton('Capture');
    await this.getButton('Retake').waitFor({ timeout: 90_000 });
  }

  async swipeRowLeft(title: string) {
    const { x, y, width, height } = await this.getRow(title).evaluate(row =>
      row.getBoundingClientRect(),
    );
    await this.page.mouse.move(x + width - 30, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + 40, y + height / 2, { steps: 10 });
    await this.page.mouse.up();
  }

  async finishTrip() {
    await this.pressButton('Finish');
    await this.answerDialog('Finish trip');
    await this.getButton('Reopen').waitFor();
  }

  /** Ends on the tab that was open. */
  async completeTrip(limit: string, storeName: string, items: ItemInput[]) {
    await this.startTrip(limit, storeName);
    for (const item of items) {
      await this.addItem(item);
    }
    await this.finishTrip();
    await this.pressButton('Back');
  }

  async chooseFile(
    buttonName: string,
    file: Parameters<Locator['setInputFiles']>[0],
  ) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (await chooser).setFiles(file);
  }

  async downloadFile(rowTitle: string | RegExp) {
    const download = this.page.waitForEvent('download');
    await this.pressButton(
      typeof rowTitle === 'string'
        ? this.createPattern(rowTitle, '(,|$)')
        : rowTitle,
    );
    const file = await download;
    const extension = file.suggestedFilename().split('.').pop();
    await this.getAlert(
      SAVED_NOTICES[extension as keyof typeof SAVED_NOTICES],
    ).waitFor();
    return file.path();
  }

  /** The rows of a CSV export, by column title. Ends on the Settings tab. */
  async exportItems() {
    await this.openTab('Settings');
    const text = readFileSync(await this.downloadFile('Export as CSV'), 'utf8');
    return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
  }

  /** The records in a backup. Ends on the Settings tab. */
  async readStoredTrips() {
    await this.openTab('Settings');
    const entries = unzipSync(
      readFileSync(await this.downloadFile('Save a backup')),
    );
    return Object.entries(entries).flatMap(([name, bytes]) =>
      name.startsWith('trips/') ? JSON.parse(strFromU8(bytes)) : [],
    );
  }

  async deleteAllData() {
    await this.openTab('Settings');
    await this.pressButton('Delete all data');
    await this.answerDialog('Delete everything');
    await this.getAlert('All data deleted').waitFor();
  }

  expectTotal(total: string) {
    return expect(this.getByTestId('trip-total')).toHaveText(total);
  }

  private createPattern(englishText: string, suffix: string) {
    const texts = [
      englishText,
      ...(this.findTranslations?.(englishText) ?? []),
    ];
    return new RegExp(`^(?:${texts.map(toPatternSource).join('|')})${suffix}`);
  }

  /** Screens below the current one stay in the document. */
  private excludeInactive(locator: Locator) {
    return locator.and(
      this.page.locator(':not([aria-hidden=true], [aria-hidden=true] *)'),
    );
  }
}
