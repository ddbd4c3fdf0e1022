import {readFile} from 'node:fs/promises';

import type {Page} from '@playwright/test';

import {expect} from '@e2e/support/app';

/** Long work on a software GPU is bounded by the test's own time limit. */
export const PATIENT = {timeout: 0};

/** A path, or a name with what the file holds. */
type Upload = string | {name: string; content: string | Uint8Array};

/** Presses the Import button in view and picks the file. */
export const pickForImport = async (page: Page, file: Upload) => {
  const chooser = page.waitForEvent('filechooser');
  await page.locator('[data-testid=import]:visible').last().click();
  await (
    await chooser
  ).setFiles(
    typeof file === 'string'
      ? file
      : {name: file.name, mimeType: '', buffer: Buffer.from(file.content)},
  );
};

/**
 * Imports on a screen with an Import button, such as the Data tab. Gives the
 * dialog's text, be it a success or an error, and leaves by Close or Show on map.
 */
export const importFile = async (
  page: Page,
  file: Upload,
  then: 'close' | 'show' = 'close',
) => {
  await pickForImport(page, file);
  const outcome = page.getByTestId('import-outcome');
  await outcome.waitFor(PATIENT);
  const text = await page.getByRole('dialog').innerText();
  await page.getByTestId(`import-${then}`).click();
  await expect(outcome).toBeHidden();
  return text;
};

/** The file that `action` makes the browser download. */
export const downloadedBy = async (page: Page, action: () => Promise<void>) => {
  const [download] = await Promise.all([
    page.waitForEvent('download', PATIENT),
    action(),
  ]);
  const path = await download.path();
  return {
    name: download.suggestedFilename(),
    path,
    bytes: await readFile(path),
  };
};
