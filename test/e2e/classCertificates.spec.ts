import { expect } from '@playwright/test';

import { CLASS_NAMES } from '../support/classNames';
import { extractPdfTexts } from '../support/readPdf';
import { getButton, openTemplate, shareFile } from './support/actions';
import { test } from './support/fixtures';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function pasteText(page, input, text) {
  await page.evaluate((copiedText) => navigator.clipboard.writeText(copiedText), text);
  await input.tap();
  await input.press('ControlOrMeta+V');
}

test('28 pasted names become one 28-page certificate PDF', async ({ page }) => {
  await openTemplate(page, 'Achievement');

  await getButton(page, 'One for each name').tap();
  await pasteText(page, page.getByLabel('Names, one on each line'), CLASS_NAMES.join('\n'));
  await getButton(page, 'Continue').tap();
  await getButton(page, 'Export 28 copies').tap();
  const pdf = await shareFile(page);

  const pageTexts = await extractPdfTexts(pdf);
  expect(pageTexts).toEqual(CLASS_NAMES.map((name) => expect.stringContaining(name)));
});
