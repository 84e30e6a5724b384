/** Prints the long trials' results as JSON: `tsx runTrials.ts API_URL PHOTO_PATH`. */

import { readFileSync } from 'node:fs';

import { ApiClient } from '../../src/services/apiClient';
import devAccounts from '../accounts.json';
import { saveBacklog, sendDirectly, sendThroughQueue } from './backlogTrial';
import { runFaultTrial } from './faultTrial';
import { prepareCourse } from './trialCourse';

const WRITE_COUNT = 10_000;

async function measureDurationMs(runOperation: () => Promise<void>): Promise<number> {
  const startMs = performance.now();
  await runOperation();
  return performance.now() - startMs;
}

async function runTrials(baseUrl = '', photoPath = ''): Promise<void> {
  const login = await new ApiClient({ baseUrl }).sendRequest('POST /auth/login', {
    body: devAccounts.admin,
  });
  const course = await prepareCourse(baseUrl, login.sessionToken);
  const photo = readFileSync(photoPath);
  const directBacklog = await saveBacklog(course, photo, Date.UTC(2020, 0));
  const queuedBacklog = await saveBacklog(course, photo, Date.UTC(2021, 0));
  const result = {
    ...(await runFaultTrial({ course, writeCount: WRITE_COUNT })),
    directMs: await measureDurationMs(() => sendDirectly(directBacklog)),
    queuedMs: await measureDurationMs(() => sendThroughQueue(queuedBacklog)),
  };
  console.info(JSON.stringify(result));
}

void runTrials(...process.argv.slice(2));
