import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { type Page, test } from '@playwright/test';
import { readZipFiles } from '../../apps/server/test/archive-fixtures';

/** Prepares and saves the archive from /export, unzips it, and returns the URL of its index.html. */
export async function saveAndUnzipArchive(page: Page): Promise<string> {
  await page.getByRole('button', { name: /^Prepare/ }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 120_000 }),
    page.getByRole('button', { name: 'Save or share' }).click({ timeout: 120_000 }),
  ]);

  const directory = test.info().outputPath('unzipped');
  for (const [entryPath, content] of await readZipFiles(await readFile(await download.path()))) {
    const filePath = path.join(directory, entryPath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
  return pathToFileURL(path.join(directory, 'index.html')).href;
}

export async function chooseGedcomFile(page: Page, text: string, name = 'costa.ged') {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: /^Choose (a|another) file$/ }).click(),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}
