import { createInMemoryServer } from '../../../dev/fakes/server';
import { NOW } from '../../../dev/testing/clock';
import {
  buildApplicationAmendment,
  buildApplicationDeletion,
  buildApplicationUpdate,
  buildTankMixCreation,
} from '../../services/applications';
import { findRestriction } from '../../utils/applications/restrictions';
import { indexById } from '../../utils/records';
import { applyRestrictionWrites } from './applyRestrictionWrites';

const { accounts, applicationRecords, areas, products } = createInMemoryServer();
const [firstGreen, tenthGreen, fairway] = [areas.addArea(), areas.addArea(), areas.addArea()];
const allGreens = areas.addGroup([firstGreen, tenthGreen]);
const frontNineGreens = areas.addGroup([firstGreen]);
const tankProducts = [4, 12].map((reEntryHours) => products.addProduct({ reEntryHours }));

function applyWrites(writes, restrictions = [], storedRecords = []) {
  const unsentWrites = writes.map((write) => ({ ...write, sentAtMs: null }));
  return applyRestrictionWrites(restrictions, unsentWrites, storedRecords, {
    areas: indexById(areas.records),
    products: indexById(tankProducts),
    machines: new Map(),
    supervisors: new Map(),
    operator: accounts.crew,
  });
}

describe('a queued tank mix', () => {
  const creation = buildTankMixCreation(
    crypto.randomUUID(),
    {
      areaIds: [allGreens.id],
      products: tankProducts.map(({ id }) => ({ productId: id, rate: 1, rateUnit: 'L/ha' })),
      startAt: '2027-06-15T09:00:00Z',
      endAt: '2027-06-15T10:00:00Z',
    },
    '',
  );

  test('restricts a group that shares a member with the sprayed group', () => {
    expect(findRestriction(applyWrites([creation]), frontNineGreens.id, NOW)?.areaName).toBe(
      'All greens',
    );
  });

  test('does not restrict other areas', () => {
    expect(findRestriction(applyWrites([creation]), fairway.id, NOW)).toBeUndefined();
  });

  test('applies its longest re-entry interval', () => {
    expect(applyWrites([creation])).toMatchObject([
      { restrictedUntil: '2027-06-15T22:00:00.000Z' },
    ]);
  });

  test('stops restricting at the end of the interval', () => {
    expect(
      findRestriction(applyWrites([creation]), frontNineGreens.id, '2027-06-15T22:00:00Z'),
    ).toBeUndefined();
  });

  test('restricts nothing once its records are deleted', () => {
    const deletions = creation.includedIds.map((id) => buildApplicationDeletion({ id }));

    expect(applyWrites([creation, ...deletions])).toEqual([]);
  });
});

describe('the restriction of a stored record', () => {
  const record = applicationRecords.addRecord({ areaId: firstGreen.id });
  const restriction = applicationRecords.addRestriction({
    tankMixId: record.tankMixId,
    areaId: firstGreen.id,
  });

  function applyChange(write) {
    return applyWrites([write], [restriction], [record]);
  }

  test('is extended, as unsent, by a later end time', () => {
    expect(
      applyChange(buildApplicationUpdate(record, { endAt: '2027-06-15T11:00:00Z' })),
    ).toMatchObject([{ restrictedUntil: '2027-06-15T15:00:00.000Z', isUnsent: true }]);
  });

  test('is not unsent after an edit that does not extend it', () => {
    expect(applyChange(buildApplicationUpdate(record, { rate: 6 }))).toMatchObject([
      { isUnsent: false },
    ]);
  });

  test('moves to a corrected area', () => {
    expect(applyChange(buildApplicationUpdate(record, { areaId: fairway.id }))).toMatchObject([
      { restrictedAreaIds: [fairway.id] },
    ]);
  });

  test('is removed by a deletion', () => {
    expect(applyChange(buildApplicationDeletion(record))).toEqual([]);
  });

  test('is removed by voiding', () => {
    const amendment = buildApplicationAmendment(record, crypto.randomUUID(), { voided: true });

    expect(applyChange(amendment)).toEqual([]);
  });

  test('remains for the other products of the tank after a deletion', () => {
    const tankRestriction = { ...restriction, productNames: ['Greens fungicide', 'Iron'] };

    expect(applyWrites([buildApplicationDeletion(record)], [tankRestriction], [record])).toEqual([
      { ...restriction, productNames: ['Iron'] },
    ]);
  });
});
