import type { JSHandle, Page } from '@playwright/test';

import { CONTROLS_STORAGE_KEY, type ControlValues } from '../../../dev/controls';
import type { PreviewHandle } from '../../../dev/previewHandle';
import type { SampleFileId } from '../../../dev/samples/sampleFiles';

export interface OpenOptions {
  /** `welcome` is a first launch. The others start past the welcome; `samples` includes `models`. */
  start?: 'welcome' | 'empty' | 'models' | 'samples';
  /** The interface language, such as `de`. */
  language?: string;
  controls?: Partial<ControlValues>;
}

/** Drives the app alone, without the control panel. */
export function createAppDriver(page: Page) {
  /** Runs `callback` in the page, so it can use `argument` but none of the spec's variables. */
  async function evaluate<Result, Argument>(
    callback: (preview: PreviewHandle, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const handle: JSHandle = await page.evaluateHandle(() => window.preview);
    return handle.evaluate(callback as (preview: PreviewHandle, argument: unknown) => Result, argument);
  }

  async function waitForSession(): Promise<void> {
    await page.waitForFunction(() => window.preview?.hasSession(), null, { polling: 100, timeout: 60_000 });
  }

  async function open({ start = 'empty', language = 'system', controls }: OpenOptions = {}): Promise<void> {
    const clockOffsetMs = new Date().setHours(9, 41, 0, 0) - Date.now();
    const initialStorage = {
      [CONTROLS_STORAGE_KEY]: { speed: 'instant', clockOffsetMs },
      isWelcomeComplete: start !== 'welcome',
      language,
    };
    await page.addInitScript((entries) => {
      if (localStorage.length > 0) return;
      for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value));
    }, Object.entries(initialStorage));
    await page.goto('/?phone');
    await waitForSession();
    if (start === 'models') await evaluate((preview) => preview.installModels());
    if (start === 'samples') await evaluate((preview) => preview.loadSampleLibrary());
    if (controls) await setControls(controls);
  }

  function setControls(changes: Partial<ControlValues>): Promise<void> {
    return evaluate((preview, values) => preview.controls.setValues(values), changes);
  }

  return {
    open,
    evaluate,
    setControls,
    /** Reloads the page without warning, as when the process is killed. */
    async relaunch(): Promise<void> {
      await page.reload();
      await waitForSession();
    },
    /** Makes the next file picker return a sample file, without a dialog. */
    presetSampleFile: (sampleId: SampleFileId) =>
      evaluate(async ({ adapters, fetchSampleFile }, id) => {
        adapters.filePicker.setNextSelection([await fetchSampleFile(id)]);
      }, sampleId),
    /** Resolves when no background task is running. */
    waitUntilIdle: () => evaluate((preview) => preview.context?.tasks.waitUntilIdle()),
  };
}
