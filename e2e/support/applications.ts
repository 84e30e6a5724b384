import type { Page } from '@playwright/test';

import { callApi } from './accounts';
import { getButton, waitUntilSheetCloses } from './app';
import { createCourseWithWeather } from './weather';

const MS_PER_HOUR = 3_600_000;
const COURSE_POSITION = { lat: 41.3243, lon: -73.8921 };

const PRODUCTS = [
  {
    name: 'Greens fungicide',
    category: 'fungicide',
    maxRatePerHa: 10,
    reEntryHours: 4,
    regNumber: '99001-101',
    activeIngredient: 'Azoxystrobin',
    resistanceGroups: ['11'],
  },
  { name: 'Greens regulator', category: 'growthRegulator', maxRatePerHa: 0.8, reEntryHours: 0 },
  { name: 'Wetting agent', category: 'wettingAgent', maxRatePerHa: 20, reEntryHours: 0 },
];

function buildGreen(holeNumber: number) {
  const [west, south] = [COURSE_POSITION.lon + holeNumber * 0.0001, COURSE_POSITION.lat];
  const [east, north] = [west + 0.0004, south + 0.0003];
  const coordinates = [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ];
  return {
    name: `Green ${holeNumber}`,
    kind: 'green',
    surveyedSizeM2: 2500,
    polygon: { type: 'Polygon', coordinates },
  };
}

/** A course with weather, 5,000 m² of greens, three products and a certified crew member. */
export async function createSprayCourse() {
  const accounts = await createCourseWithWeather({ t_min: 12, t_max: 22, humidity: 60 });
  const { admin, crew } = accounts;
  await callApi(admin, `PATCH /users/${crew.user.id}`, { sprayCertNo: 'C3-881204' });
  const greens = await Promise.all(
    [1, 10].map((holeNumber) => callApi(admin, 'POST /areas', buildGreen(holeNumber))),
  );
  const createGroup = (name: string, members: { id: string }[]) =>
    callApi(admin, 'POST /areas', { name, kind: 'green', memberIds: members.map(({ id }) => id) });
  const allGreens = await createGroup('All greens', greens);
  const frontNineGreens = await createGroup('Front nine greens', [greens[0]]);
  const products = await Promise.all(
    PRODUCTS.map((product) => callApi(admin, 'POST /products', { ...product, unit: 'L' })),
  );

  /** Logs all three products on all greens at 80 % of their maximum. Returns the fungicide's record. */
  async function logTankMix({ hoursAgo = 0 } = {}) {
    const endMs = Date.now() - hoursAgo * MS_PER_HOUR;
    const { items } = await callApi(crew, 'POST /tank-mixes', {
      areaIds: [allGreens.id],
      products: products.map(({ id, maxRatePerHa }) => ({
        productId: id,
        rate: (maxRatePerHa * 80) / 100,
        rateUnit: 'L/ha',
        target: 'Summer programme',
      })),
      startAt: new Date(endMs - MS_PER_HOUR),
      endAt: new Date(endMs),
      waterL: 400,
      tankSizeL: 150,
      windKph: 8,
      windDir: 'SW',
      tempC: 16,
      eppoCode: '3AMGC',
    });
    await callApi(null, `POST /dev/application-records/${items[0].id}/backdate`, {
      hours: hoursAgo,
    });
    return items[0];
  }

  return { ...accounts, greens, allGreens, frontNineGreens, products, logTankMix };
}

export async function addProduct(page: Page, name: string) {
  await getButton(page, /^Add a product/).click();
  await page.getByRole('radio', { name, exact: true }).click();
  await waitUntilSheetCloses(page);
}
