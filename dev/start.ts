/** `npm run dev`: starts the API, Expo for the phone, and the browser preview. */

import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';

const MIN_NODE_MAJOR_VERSION = 22;
const API_PORT = process.env.API_PORT ?? '8000';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

function findMissingPrerequisite(): string | null {
  if (parseInt(process.versions.node, 10) < MIN_NODE_MAJOR_VERSION) {
    return `Node 22.13 or later is required; this is ${process.version}.`;
  }
  if (!existsSync('server/.venv/bin/uvicorn')) {
    return "The server's packages are missing: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt";
  }
  return null;
}

/** Returns the address at which a phone on the same network reaches this computer. */
function findNetworkAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

async function startProcesses(isLoopbackOnly: boolean): Promise<unknown> {
  // concurrently is an ES module, and this file runs as CommonJS.
  const { concurrently } = await import('concurrently');
  // The project uses no Expo account, so starting needs no internet.
  process.env.EXPO_OFFLINE ??= '1';
  const apiHost = (!isLoopbackOnly && findNetworkAddress()) || '127.0.0.1';
  const courseFile = process.env.COURSE_FILE;
  console.info(`Preview: http://localhost:${PREVIEW_PORT} (logins are in dev/accounts.json)`);
  return concurrently(
    [
      {
        name: 'api',
        cwd: 'server',
        command: `.venv/bin/python -m dev.main --host ${isLoopbackOnly ? '127.0.0.1' : '0.0.0.0'}`,
        env: { API_PORT, PYTHONUNBUFFERED: '1', COURSE_FILE: courseFile && resolve(courseFile) },
      },
      {
        name: 'phone',
        command: `expo start --dev-client ${isLoopbackOnly ? '--localhost' : '--lan'}`,
        env: {
          EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? `http://${apiHost}:${API_PORT}`,
        },
      },
      {
        name: 'preview',
        command: `expo start dev/preview --localhost --port ${PREVIEW_PORT}`,
        env: { EXPO_PUBLIC_API_URL: `http://127.0.0.1:${API_PORT}` },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
  ).result;
}

const missingPrerequisite = findMissingPrerequisite();
if (missingPrerequisite) {
  console.error(missingPrerequisite);
  process.exit(1);
}
// concurrently has already printed the output of the process that failed.
startProcesses(process.argv.includes('--localhost')).catch(() => process.exit(1));
