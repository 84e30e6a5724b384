import { expect, test } from '@playwright/test';

import { runFaultTrial } from '../dev/trials/faultTrial';
import { prepareCourse } from '../dev/trials/trialCourse';
import { createCourse } from './support/accounts';
import { API_URL } from './support/environment';

test('every confirmed write ends stored once or visibly rejected, under faults', async () => {
  const { admin } = await createCourse();
  const course = await prepareCourse(API_URL, admin.sessionToken);

  const result = await runFaultTrial({ course, writeCount: 400 });

  expect(result).toMatchObject({
    confirmedCount: 400,
    rejectionCodes: ['rate_exceeds_maximum'],
    lostCount: 0,
    duplicatedCount: 0,
    misflaggedCount: 0,
  });
});
