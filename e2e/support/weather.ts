import { expect } from '@playwright/test';

import { callApi, createCourse } from './accounts';

/** Creates a cool-season course on which every day has the same conditions. */
export async function createCourseWithWeather(conditions: {
  t_min: number;
  t_max: number;
  humidity: number;
  precip_mm?: number;
}) {
  const accounts = await createCourse();
  await callApi(null, 'POST /dev/weather', { courseId: accounts.admin.user.courseId, conditions });
  await callApi(accounts.admin, 'PATCH /course', {
    lat: 41.3243,
    lon: -73.8921,
    grassType: 'cool',
  });
  await expect
    .poll(async () => (await callApi(accounts.admin, 'GET /weather')).fetchedAt)
    .not.toBeNull();
  // An unread risk alert would open as a banner over the header.
  for (const account of [accounts.admin, accounts.manager]) {
    const { items } = await callApi(account, 'GET /notifications');
    const ids = items.map(({ id }) => id);
    if (ids.length > 0) await callApi(account, 'POST /notifications/read', { ids });
  }
  return accounts;
}
