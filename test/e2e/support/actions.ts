import type {Page} from '@playwright/test';
import {button} from './fixtures';

export function confirmDialog(page: Page, buttonName: string) {
  return page
    .getByRole('dialog')
    .getByRole('button', {name: buttonName, exact: true})
    .click();
}

async function pickFile(
  page: Page,
  buttonName: string,
  file: {name: string; mimeType: string; buffer: Buffer},
) {
  const fileChooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await fileChooser).setFiles(file);
}

export function addPhoto(page: Page, jpeg: Buffer) {
  return pickFile(page, 'Add photo', {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: jpeg,
  });
}

export function chooseFile(page: Page, name: string, content: Buffer | string) {
  return pickFile(page, 'Choose file', {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
