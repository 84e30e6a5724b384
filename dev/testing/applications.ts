import type { ApplicationRecordRead } from '../../src/types/api';
import { fillField, pressButton, pressControl } from './interactions';
import { openScreen, renderApp, server } from './renderApp';

export const RATE_LABEL = 'Rate, Greens fungicide';
export const TOTAL_LABEL = 'Total, Greens fungicide';

/** A certified crew member, mild weather, 5,000 m² of greens and a fungicide limited to 10 L/ha. */
export function arrangeSprayCourse() {
  server.accounts.crew.sprayCertNo = 'C3-881204';
  server.weather.setCurrentConditions({
    time: '2027-06-15T10:00:00Z',
    windKph: 8,
    windDir: 'SW',
    tempC: 16,
  });
  const firstGreen = server.areas.addArea({ name: 'Green 1', sizeM2: 2000 });
  const tenthGreen = server.areas.addArea({ name: 'Green 10', sizeM2: 3000 });
  const allGreens = server.areas.addGroup([firstGreen, tenthGreen], { name: 'All greens' });
  const fungicide = server.products.addProduct({
    name: 'Greens fungicide',
    maxRatePerHa: 10,
    reEntryHours: 4,
    resistanceGroups: ['11'],
  });

  function addRecord(fields: Partial<ApplicationRecordRead> = {}) {
    return server.applicationRecords.addRecord({
      userId: server.accounts.crew.id,
      productId: fungicide.id,
      areaId: allGreens.id,
      areaName: allGreens.name,
      memberAreaIds: allGreens.memberIds,
      ...fields,
    });
  }

  /** Opens the form on all greens as the crew member, with the fungicide at rate. */
  async function startApplication(rate: string) {
    await renderApp({ role: 'crew' });
    await openScreen('ApplicationForm', { areaId: allGreens.id });
    await pressButton('Add a product');
    await pressControl('radio', fungicide.name);
    await fillField(RATE_LABEL, rate);
  }

  return { firstGreen, tenthGreen, allGreens, fungicide, addRecord, startApplication };
}

export function listSentBodies(route: Parameters<typeof server.listRequests>[0]) {
  return server.listRequests(route).map(({ body }) => body);
}
