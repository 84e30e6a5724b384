import { listTankLoads } from './tankLoads';

test('divides the water into full tanks and a part tank', () => {
  expect(listTankLoads(1000, 400)).toEqual([
    { isFull: true, count: 2, volumeL: 400, share: 0.4 },
    { isFull: false, count: 1, volumeL: 200, share: 0.2 },
  ]);
});

test('has only a part tank when the water does not fill one', () => {
  expect(listTankLoads(300, 750)).toEqual([{ isFull: false, count: 1, volumeL: 300, share: 1 }]);
});

test.each([799.99, 800, 800.01])('has no part tank for %d L in 400 L tanks', (waterL) => {
  expect(listTankLoads(waterL, 400)).toMatchObject([{ isFull: true, count: 2 }]);
});

test('has no loads without a tank size', () => {
  expect(listTankLoads(300, 0)).toEqual([]);
});
