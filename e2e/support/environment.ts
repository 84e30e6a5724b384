import { existsSync } from 'node:fs';

export const API_PORT = process.env.E2E_API_PORT ?? '8200';
export const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '8300';
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

const USUAL_CHROMIUM_PATHS = [
  '/usr/bin/chromium',
  '/usr/bin/chromium-browser',
  '/usr/bin/google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium() {
  const path = process.env.CHROMIUM_PATH ?? USUAL_CHROMIUM_PATHS.find(existsSync);
  if (!path) throw new Error('Chromium was not found: install it or set CHROMIUM_PATH.');
  return path;
}
