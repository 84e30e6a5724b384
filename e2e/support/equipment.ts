import type { Page } from '@playwright/test';

import type { LoginResponse } from '../../src/types/api';
import { callApi } from './accounts';
import { getButton } from './app';

/** Creates "Green 1" to "Green N", each a small triangle. */
export async function createGreens(admin: LoginResponse, greenCount: number) {
  for (let holeNumber = 1; holeNumber <= greenCount; holeNumber++) {
    const lon = -73.89 + holeNumber / 1000;
    const ring = [
      [lon, 41.32],
      [lon + 0.0004, 41.32],
      [lon, 41.3203],
      [lon, 41.32],
    ];
    await callApi(admin, 'POST /areas', {
      name: `Green ${holeNumber}`,
      kind: 'green',
      holeNumber,
      polygon: { type: 'Polygon', coordinates: [ring] },
    });
  }
}

export async function chooseSpreadsheet(page: Page, name: string, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^(Choose a|Other) file$/).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
