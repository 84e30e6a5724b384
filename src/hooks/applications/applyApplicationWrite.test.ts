import { createInMemoryServer } from '../../../dev/fakes/server';
import { NOW } from '../../../dev/testing/clock';
import { buildApplicationUpdate, buildTankMixCreation } from '../../services/applications';
import { indexById } from '../../utils/records';
import { applyApplicationWrite } from './applyApplicationWrite';

const server = createInMemoryServer();
const areas = [server.areas.addArea({ sizeM2: 2500 }), server.areas.addArea({ sizeM2: 7500 })];
const product = server.products.addProduct();
const references = {
  areas: indexById(areas),
  products: indexById([product]),
  machines: new Map(),
  supervisors: new Map(),
  operator: server.accounts.crew,
};
const tank = {
  areaIds: areas.map(({ id }) => id),
  products: [{ productId: product.id, rate: 8, rateUnit: 'L/ha' }],
  waterL: 400,
  startAt: NOW,
  endAt: NOW,
};
const tankWrite = buildTankMixCreation(crypto.randomUUID(), tank, '');

test('splits a queued tank between its areas by size', () => {
  expect(applyApplicationWrite([], tankWrite, references)).toMatchObject([
    { areaTreatedM2: 7500, totalQty: 6, waterL: 300 },
    { areaTreatedM2: 2500, totalQty: 2, waterL: 100 },
  ]);
});

test('does not duplicate a queued tank that the list already holds', () => {
  const records = applyApplicationWrite([], tankWrite, references);

  expect(applyApplicationWrite(records, tankWrite, references)).toHaveLength(2);
});

test('keeps the saved product name when another field is edited', () => {
  const record = server.applicationRecords.addRecord({
    productId: product.id,
    productName: 'Former name',
  });

  const records = applyApplicationWrite(
    [record],
    buildApplicationUpdate(record, { windKph: 5 }),
    references,
  );

  expect(records).toMatchObject([{ productName: 'Former name', windKph: 5 }]);
});
