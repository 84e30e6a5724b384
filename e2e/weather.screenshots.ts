import { test } from '@playwright/test';

import { callApi, createCourse, getDemoAccount } from './support/accounts';
import { getButton, getText, openApp, openScreen } from './support/app';
import { stallRequests, stubError, stubResponse } from './support/network';
import { captureScreen } from './support/screenshots';
import { createCourseWithWeather } from './support/weather';

const STALE_AGE_MS = 15 * 60 * 60 * 1000;

async function captureWeatherScreens(page, account, state, waitUntilReady, options = {}) {
  const { date } = await callApi(account, 'GET /dashboard');
  await openApp(page, account);
  await waitUntilReady();
  await captureScreen(page, `dashboard-${state}`, options);
  await openScreen(page, 'TurfOutlook');
  await waitUntilReady();
  await captureScreen(page, `turf-outlook-${state}`, options);
  await openScreen(page, 'HourlyForecast', { date });
  await waitUntilReady();
  await captureScreen(page, `hourly-forecast-${state}`, options);
}

test('filled and offline', async ({ page, context }) => {
  await openApp(page, await getDemoAccount('manager'));
  await getText(page, 'Needs you').waitFor();
  await captureScreen(page, 'dashboard');
  await captureScreen(page, 'dashboard-full', { height: 1650 });

  await getButton(page, /^Dollar spot risk:/).click();
  await getText(page, 'Spray window').waitFor();
  await captureScreen(page, 'turf-outlook');
  await captureScreen(page, 'turf-outlook-full', { height: 3300 });
  await getButton(page, 'About Dollar spot risk').click();
  await captureScreen(page, 'turf-outlook-explanation');
  await getButton(page, 'Close').last().click();

  await getButton(page, /good hours? to spray$/)
    .last()
    .click();
  await getText(page, 'Hourly forecast').waitFor();
  await captureScreen(page, 'hourly-forecast');
  await page.getByRole('tab', { name: 'Wind' }).click();
  await page.getByRole('img', { name: /^Wind/ }).click();
  await captureScreen(page, 'hourly-forecast-wind');
  await page.getByRole('tab', { name: 'Rain' }).click();
  await captureScreen(page, 'hourly-forecast-rain');

  await context.setOffline(true);
  await getText(page, 'You’re offline').waitFor();
  await captureScreen(page, 'hourly-forecast-offline');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'turf-outlook-offline');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'dashboard-offline');
});

test('empty', async ({ page }) => {
  const { admin } = await createCourse();
  await captureWeatherScreens(page, admin, 'empty', () =>
    getText(page, 'Weather unavailable').first().waitFor(),
  );
});

test('loading', async ({ page }) => {
  await stallRequests(page, 'GET /dashboard');
  await stallRequests(page, 'GET /weather');
  await captureWeatherScreens(page, await getDemoAccount('manager'), 'loading', () =>
    page.getByLabel('Loading').last().waitFor(),
  );
});

test('error', async ({ page }) => {
  await stubError(page, 'GET /dashboard');
  await stubError(page, 'GET /weather');
  await captureWeatherScreens(page, await getDemoAccount('manager'), 'error', () =>
    getText(page, 'Couldn’t load this').waitFor(),
  );
});

test('frost', async ({ page }) => {
  const { manager } = await createCourseWithWeather({ t_min: -2, t_max: 10, humidity: 75 });
  await captureWeatherScreens(page, manager, 'frost', () =>
    getText(page, 'Frost risk').first().waitFor(),
  );
});

test('US units', async ({ page }) => {
  const { admin } = await createCourseWithWeather({
    t_min: 14,
    t_max: 19,
    humidity: 90,
    precip_mm: 18,
  });
  await callApi(admin, 'PATCH /course', { units: 'us' });
  await captureWeatherScreens(
    page,
    admin,
    'us-units',
    () => getText(page, 'Weather data by Open-Meteo.com').waitFor(),
    { height: 2200 },
  );
});

test('disease warnings', async ({ page }) => {
  const { manager } = await createCourseWithWeather({ t_min: 22, t_max: 33, humidity: 95 });
  await openApp(page, manager);
  await getText(page, 'Brown patch warning').waitFor();
  await captureScreen(page, 'dashboard-disease');
  await getText(page, 'Brown patch warning').click();
  await getText(page, 'Spray window').waitFor();
  await captureScreen(page, 'turf-outlook-disease', { height: 3000 });
});

test('stale weather and long names', async ({ page }) => {
  const manager = await getDemoAccount('manager');
  const dashboard = await callApi(manager, 'GET /dashboard');
  const userName = 'María de los Ángeles Fernández-Villaverde Echeverría';
  dashboard.weather.fetchedAt = new Date(Date.now() - STALE_AGE_MS).toISOString();
  Object.assign(dashboard.actionItems, {
    timeEntriesToReview: { entryCount: 12, userName, flags: ['offSite', 'autoOpen'] },
    servicesDue: [
      { id: '1', name: 'Five-gang lightweight fairway mower with groomers, north shed' },
    ],
    expiringCertificates: [{ userId: '1', userName, expiry: '2026-03-31' }],
  });
  await stubResponse(page, 'GET /dashboard', dashboard);
  await openApp(page, manager);
  await getText(page, 'Stale weather').waitFor();
  await captureScreen(page, 'dashboard-stale-long-names', { height: 1650 });
});
