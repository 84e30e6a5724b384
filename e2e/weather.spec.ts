import { expect, test } from '@playwright/test';

import { createCourse, getDemoAccount } from './support/accounts';
import { getButton, getText, openApp } from './support/app';
import { API_URL } from './support/environment';
import { createCourseWithWeather } from './support/weather';

const MEAN_20_C = { t_min: 15, t_max: 25, humidity: 60 };
const MEAN_22_C_AND_RH_80 = { t_min: 18, t_max: 26, humidity: 80 };

test('check 9: a cool-season course at a mean of 20 °C shows 100% growth potential', async ({
  page,
}) => {
  const { manager } = await createCourseWithWeather(MEAN_20_C);

  await openApp(page, manager);

  await expect(
    getButton(page, /^Growth potential/).getByText('100%', { exact: true }),
  ).toBeVisible();
});

test('check 10: RH 80 and 22 °C show a 50% alert with the published coefficients', async ({
  page,
}) => {
  const { manager } = await createCourseWithWeather(MEAN_22_C_AND_RH_80);

  await openApp(page, manager);

  await expect(getButton(page, /^Dollar spot risk:/)).toHaveText(/risk50%.*Above 20%/u);
});

test('check 10: RH 80 and 22 °C show a 99.8% alert with the transposed coefficients', async ({
  page,
}) => {
  const { manager } = await createCourseWithWeather(MEAN_22_C_AND_RH_80);
  await page.route(`${API_URL}/dashboard`, (route) =>
    route.continue({ url: `${API_URL}/transposed/dashboard` }),
  );

  await openApp(page, manager);

  await expect(getButton(page, /^Dollar spot risk:/)).toHaveText(/risk99\.8%.*Above 20%/u);
});

test('shows "Weather unavailable" for a course without a location', async ({ page }) => {
  const { manager } = await createCourse();

  await openApp(page, manager);

  await expect(getButton(page, /^Growth potential/)).toContainText('Weather unavailable');
});

test('shows the value of the touched day on a chart', async ({ page }) => {
  const { manager } = await createCourseWithWeather(MEAN_22_C_AND_RH_80);
  await openApp(page, manager);
  await getButton(page, /^Dollar spot risk:/).click();

  await page
    .getByRole('img', { name: /^Dollar spot risk/ })
    .getByTestId('chart-selection')
    .click();

  await expect(getText(page, 'Today · 50%')).toBeVisible();
});

test("opens a day's hourly forecast from the strip", async ({ page }) => {
  await openApp(page, await getDemoAccount('manager'));

  await getButton(page, /^Tomorrow · /).click();

  await expect(page.getByRole('img', { name: /^Temp\. / })).toBeVisible();
});
