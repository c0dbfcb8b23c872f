import jpeg from 'jpeg-js';
import { encodeJpeg } from '../support/images.js';
import { expect, getButton, startTrial } from './fixtures.js';

export async function chooseFile(page, buffer, { mimeType = 'image/jpeg', button = 'Choose a photo' } = {}) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, button).click();
  await (await chooser).setFiles({ name: 'photo', mimeType, buffer });
}

export const getGrayPicture = page => page.getByRole('img', { name: 'Your photo in gray' });

export async function openPhoto(page, buffer, options) {
  await chooseFile(page, buffer, options);
  await expect(getButton(page, 'Save to project')).toBeEnabled();
}

export const openScene = (page, scene) => openPhoto(page, encodeJpeg(scene));

export async function openValueCheck(page, settings = {}) {
  await startTrial(page);
  await setDevSettings(page, settings);
  await page.goto('/value-check');
}

/** Decodes the JPEG that `picture` shows. */
export async function readPicture(picture) {
  const bytes = await picture
    .locator('img')
    .last()
    .evaluate(async image => [...new Uint8Array(await (await fetch(image.src)).arrayBuffer())]);
  return jpeg.decode(Buffer.from(bytes));
}

export function setDevSettings(page, settings) {
  return page.evaluate(entries => {
    for (const [name, value] of entries) localStorage.setItem(`dev.${name}`, JSON.stringify(value));
  }, Object.entries(settings));
}
