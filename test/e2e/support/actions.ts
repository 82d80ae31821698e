import type {Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import {readTestWorkbook} from '../../support/imports';
import {button, field} from './fixtures';

export function confirmDialog(page: Page, buttonName: string) {
  return page
    .getByRole('dialog')
    .getByRole('button', {name: buttonName, exact: true})
    .click();
}

export async function pickFiles(
  page: Page,
  buttonName: string,
  ...files: {name: string; mimeType: string; buffer: Buffer}[]
) {
  const fileChooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await fileChooser).setFiles(files);
}

export function addPhoto(page: Page, jpeg: Buffer) {
  return pickFiles(page, 'Add photo', {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: jpeg,
  });
}

export function chooseFile(page: Page, name: string, content: Buffer | string) {
  return pickFiles(page, 'Choose file', {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

export async function submitSerial(page: Page, serial: string) {
  await field(page, 'Serial number').fill(serial);
  await button(page, 'Find pump').click();
}

export async function downloadFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await button(page, buttonName).click();
  return readFile(await (await download).path());
}

export async function downloadWorkbook(page: Page, buttonName: string) {
  return readTestWorkbook(await downloadFile(page, buttonName));
}
