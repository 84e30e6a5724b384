import { createInMemoryServer } from '../../../dev/fakes/server';
import { NOW } from '../../../dev/testing/clock';
import { buildTankRestrictions, findRestriction } from './restrictions';

function sprayAllGreens() {
  const { areas, products } = createInMemoryServer();
  const [firstGreen, tenthGreen, fairway] = [areas.addArea(), areas.addArea(), areas.addArea()];
  const allGreens = areas.addGroup([firstGreen, tenthGreen]);
  const frontNineGreens = areas.addGroup([firstGreen]);
  const tank = {
    areaIds: [allGreens.id],
    products: [4, 12].map((reEntryHours) => ({
      productId: products.addProduct({ reEntryHours }).id,
    })),
    startAt: '2027-06-15T09:00:00Z',
    endAt: '2027-06-15T10:00:00Z',
  };
  const restrictions = buildTankRestrictions('tank', tank, {
    areas: areas.records,
    products: products.records,
  });
  return { restrictions, frontNineGreens, fairway };
}

test('restricts a group that shares a member with the sprayed group', () => {
  const { restrictions, frontNineGreens } = sprayAllGreens();

  expect(findRestriction(restrictions, frontNineGreens.id, NOW)?.areaName).toBe('All greens');
});

test('leaves other areas open', () => {
  const { restrictions, fairway } = sprayAllGreens();

  expect(findRestriction(restrictions, fairway.id, NOW)).toBeUndefined();
});

test('applies the longest re-entry interval in the tank', () => {
  expect(sprayAllGreens().restrictions).toMatchObject([
    { restrictedUntil: '2027-06-15T22:00:00.000Z' },
  ]);
});

test('reopens the area at the end of the interval', () => {
  const { restrictions, frontNineGreens } = sprayAllGreens();

  expect(findRestriction(restrictions, frontNineGreens.id, '2027-06-15T22:00:00Z')).toBeUndefined();
});
