import { AreaStore } from '../../../dev/fakes/server/areas';
import { sortAreas } from './areas';

test('sorts groups in playing order, ahead of single areas', () => {
  const store = new AreaStore();
  const backGreen = store.addArea({ name: 'Green 10', holeNumber: 10 });
  const frontGreen = store.addArea({ name: 'Green 2', holeNumber: 2 });
  store.addGroup([backGreen], { name: 'Back nine' });
  store.addGroup([frontGreen], { name: 'Front nine' });
  store.addGroup([frontGreen, backGreen], { name: 'Whole course' });

  expect(sortAreas(store.records).map(({ name }) => name)).toEqual([
    'Whole course',
    'Front nine',
    'Back nine',
    'Green 2',
    'Green 10',
  ]);
});
