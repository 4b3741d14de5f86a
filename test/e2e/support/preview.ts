import { expect, type Locator, type Page } from '@playwright/test';
import {
  CAMERA_SOURCE_LABELS,
  HISTORY_PRESETS,
  SWITCH_LABELS,
  type CameraSource,
  type HistoryPresetId,
  type SampleId,
  type SwitchId,
  type TextSize,
} from '../../../dev/previewOptions';
import type { HapticEffect } from '../../../src/services/device';

const STATUS_TIMEOUT_MS = 120_000;

type ImageInput = string | { name: string; mimeType: string; buffer: Buffer };

/** Drives the browser preview's panel. Independent of the test runner. */
export class Preview {
  readonly page: Page;
  readonly panel: Locator;

  constructor(page: Page) {
    this.page = page;
    this.panel = page.getByRole('complementary', { name: 'Simulator' });
  }

  /** The default `url` needs a `baseURL` on the browser context. */
  async open(url = '/'): Promise<void> {
    await this.page.goto(url);
    await this.panel.waitFor();
  }

  /** Afterwards the preview makes no further request. */
  waitUntilEnginesReady(): Promise<void> {
    return this.waitUntilStatusReady('engine-status');
  }

  chooseSample(sampleId: SampleId): Promise<void> {
    return this.operatePanel(() =>
      this.panel.getByLabel('Sample', { exact: true }).selectOption(sampleId),
    );
  }

  chooseCameraSource(source: CameraSource): Promise<void> {
    return this.checkRadio(CAMERA_SOURCE_LABELS[source]);
  }

  /** `image` is a file's path or its content. */
  setCameraImage(image: ImageInput): Promise<void> {
    return this.panel.getByLabel('Camera image').setInputFiles(image);
  }

  setSwitch(switchId: SwitchId, position: 'on' | 'off'): Promise<void> {
    return this.operatePanel(() =>
      this.panel
        .getByRole('switch', { name: SWITCH_LABELS[switchId] })
        .setChecked(position === 'on'),
    );
  }

  setTextSize(textSize: TextSize): Promise<void> {
    return this.checkRadio(textSize);
  }

  /** Resolves when the history is stored and the app has been mounted again. */
  loadHistory(presetId: HistoryPresetId): Promise<void> {
    return this.operatePanel(async () => {
      await this.panel
        .getByRole('button', { name: HISTORY_PRESETS[presetId].label })
        .click();
      await this.waitUntilStatusReady('history-status');
    });
  }

  /**
   * The sorted entry names of `directory`, such as `/temporary` or
   * `/documents/photos-1`; empty when it does not exist.
   */
  listFiles(directory: string): Promise<string[]> {
    return this.page.evaluate(async path => {
      const names: string[] = [];
      try {
        let handle = await navigator.storage.getDirectory();
        for (const segment of path.split('/').filter(Boolean)) {
          handle = await handle.getDirectoryHandle(segment);
        }
        for await (const name of handle.keys()) {
          names.push(name);
        }
      } catch (error) {
        if (!(error instanceof Error && error.name === 'NotFoundError')) {
          throw error;
        }
      }
      return names.sort();
    }, directory);
  }

  /** Overwrites the database header while the app is closed, then opens the app. */
  async corruptDatabase(): Promise<void> {
    await this.page.route('/blank', route =>
      route.fulfill({
        contentType: 'text/html',
        body: '<link rel="icon" href="data:,">',
      }),
    );
    await this.page.goto('/blank');
    await expect(() =>
      this.page.evaluate(async () => {
        const root = await navigator.storage.getDirectory();
        const pool = await root.getDirectoryHandle('.opfs-sahpool');
        const files = await pool.getDirectoryHandle('.opaque');
        for await (const name of files.keys()) {
          const stream = await (
            await files.getFileHandle(name)
          ).createWritable({ keepExistingData: true });
          // The first 4096 bytes are the pool's own header.
          await stream.write({
            type: 'write',
            position: 4096,
            data: 'not a database',
          });
          await stream.close();
        }
      }),
    ).toPass();
    await this.open();
  }

  /** Every effect since the page loaded, oldest first. */
  async getHapticEffects(): Promise<HapticEffect[]> {
    const status = this.panel.getByTestId('haptic-status');
    return JSON.parse((await status.getAttribute('data-effects')) ?? '[]');
  }

  /** Unfolds the panel for `action`, and leaves it folded on a narrow window. */
  async operatePanel(action: () => Promise<unknown>): Promise<void> {
    const layout = await this.panel.getAttribute('data-layout');
    if (layout === 'folded') {
      await this.panel.getByRole('button', { name: 'Show panel' }).click();
    }
    await action();
    if (layout !== 'docked') {
      await this.panel.getByRole('button', { name: 'Hide panel' }).click();
    }
  }

  private checkRadio(name: string): Promise<void> {
    return this.operatePanel(() =>
      this.panel.getByRole('radio', { name }).check(),
    );
  }

  private async waitUntilStatusReady(testId: string): Promise<void> {
    const status = this.panel.getByTestId(testId);
    await status
      .and(this.page.locator('[data-status=ready], [data-status=failed]'))
      .waitFor({ state: 'attached', timeout: STATUS_TIMEOUT_MS });
    if ((await status.getAttribute('data-status')) === 'failed') {
      throw new Error(`${testId} reports: ${await status.textContent()}`);
    }
  }
}
