import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  fillField,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import { openScreen, renderApp, server } from '../../../dev/testing/renderApp';

async function openForm(productId?: string) {
  await renderApp({ role: 'admin' });
  await openScreen('ProductForm', { productId });
}

async function fillNewProduct({ category = 'Fungicide', maxRate = '10', reEntryHours = '4' } = {}) {
  await openForm();
  await fillField('Name', 'Azora SC');
  await chooseOption('Category', category);
  await fillField('Maximum rate', maxRate);
  await fillField('Re-entry', reEntryHours);
}

test('saves a maximum rate of "1,5" as 1.5', async () => {
  await fillNewProduct({ maxRate: '1,5' });

  await pressButton('Save product');

  expect(server.products.records).toMatchObject([{ maxRatePerHa: 1.5, unit: 'L' }]);
});

test('a US maximum rate reads back as typed', async () => {
  server.course.record.units = 'us';
  await fillNewProduct({ maxRate: '0.375' });
  await pressButton('Save product');

  await openScreen('ProductForm', { productId: server.products.records[0].id });

  expect(await screen.findByLabelText('Maximum rate')).toHaveDisplayValue('0.375');
});

test('a dry product takes a rate by mass', async () => {
  await fillNewProduct({ maxRate: '25' });

  await pressControl('radio', 'Solid');
  await chooseOption('Rate unit', 'g/m²');
  await pressButton('Save product');

  expect(server.products.records).toMatchObject([
    { unit: 'kg', maxRatePerHa: 250, labelRateUnit: 'g/m2' },
  ]);
});

test('requires a re-entry time', async () => {
  await fillNewProduct({ reEntryHours: '' });

  await pressButton('Save product');

  expect(screen.getByText('This is required.')).toBeVisible();
});

test('reads resistance groups as a label prints them', async () => {
  await fillNewProduct();

  await fillField('Resistance groups', 'FRAC 11 + m05, 11');
  await pressButton('Save product');

  expect(server.products.records[0].resistanceGroups).toEqual(['11', 'M05']);
});

test('the preset gives a regulator 200 degree days at base 0', async () => {
  await fillNewProduct({ category: 'Growth regulator' });

  await pressButton('Use these values');
  await pressButton('Save product');

  expect(server.products.records).toMatchObject([
    { regulatorBaseC: 0, regulatorTargetDegreeDays: 200 },
  ]);
});

test('rejects a regulator target without a base', async () => {
  await fillNewProduct({ category: 'Growth regulator' });

  await fillField('Reapply at', '200');
  await pressButton('Save product');

  expect(screen.getByText('Fill in both or neither.')).toBeVisible();
});

test('renaming a product does not send its converted rate', async () => {
  server.course.record.units = 'us';
  await openForm(server.products.addProduct({ maxRatePerHa: 10 }).id);

  await fillField('Name', 'Azora Max');
  await pressButton('Save product');

  expect(server.listRequests('PATCH /products/{id}')[0].body).toEqual({ name: 'Azora Max' });
});
