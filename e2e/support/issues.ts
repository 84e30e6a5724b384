import type { Locator, Page } from '@playwright/test';

import type { LoginResponse } from '../../src/types/api';
import { callApi, createCourse } from './accounts';
import { getButton } from './app';
import { API_URL } from './environment';

/** The position that Playwright reports for the phone. */
export const DEVICE_POSITION = { lat: 41.3243, lon: -73.8921 };

/** Creates a course whose one area, Green 7, surrounds DEVICE_POSITION. */
export async function createCourseWithGreen() {
  const accounts = await createCourse();
  const { lat, lon } = DEVICE_POSITION;
  const ring = [
    [0, -1],
    [1, 0],
    [0, 1],
    [-1, 0],
    [0, -1],
  ].map(([x, y]) => [lon + x * 0.0002, lat + y * 0.0002]);
  await callApi(accounts.admin, 'PATCH /course', DEVICE_POSITION);
  await callApi(accounts.admin, 'POST /areas', {
    name: 'Green 7',
    kind: 'green',
    polygon: { type: 'Polygon', coordinates: [ring] },
  });
  return accounts;
}

export async function takePhoto(page: Page) {
  await getButton(page, 'Add photo').click();
  await getButton(page, 'Take photo').click();
}

export async function chooseImage(page: Page, buttonName: string, buffer: Buffer) {
  const images = page.locator('img');
  const initialImageCount = await images.count();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  // The imported image moves the controls under it, which would make a click miss.
  await images.nth(initialImageCount).waitFor({ state: 'attached' });
}

export async function sendReport(page: Page, category = 'Irrigation') {
  await page.getByRole('radio', { name: category }).click();
  await getButton(page, 'Send report').click();
}

export async function dragElement(element: Locator, offset: { x: number; y: number }) {
  const { mouse } = element.page();
  await element.hover();
  const { x, y, width, height } = await element.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 20 });
  await mouse.up();
}

/** Returns a blue JPEG whose stored top left quarter is red. */
export async function buildJpeg(
  page: Page,
  size: { width: number; height: number },
  exifOrientation = 1,
) {
  const dataUrl = await page.evaluate(({ width, height }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d');
    context.fillStyle = 'blue';
    context.fillRect(0, 0, width, height);
    context.fillStyle = 'red';
    context.fillRect(0, 0, width / 2, height / 2);
    return canvas.toDataURL('image/jpeg');
  }, size);
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  // An APP1 segment with one big-endian TIFF entry: tag 0x0112, Orientation.
  const exifSegment = Buffer.from(
    `ffe100224578696600004d4d002a0000000800010112000300000001000${exifOrientation}000000000000`,
    'hex',
  );
  return Buffer.concat([jpeg.subarray(0, 2), exifSegment, jpeg.subarray(2)]);
}

export async function downloadMedia(account: LoginResponse, mediaKey: string) {
  const response = await fetch(`${API_URL}/media/${mediaKey}`, {
    headers: { Authorization: `Bearer ${account.sessionToken}` },
  });
  return `data:image/jpeg;base64,${Buffer.from(await response.arrayBuffer()).toString('base64')}`;
}

/** Decodes an image that started as the result of buildJpeg. */
export function inspectImage(page: Page, imageUrl: string) {
  return page.evaluate(async (url) => {
    const bitmap = await createImageBitmap(await (await fetch(url)).blob());
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const [red] = context.getImageData(width - 10, 10, 1, 1).data;
    return { width, height, isTopRightRed: red > 200 };
  }, imageUrl);
}
