import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../dev/testing/interactions';
import { openScreen, renderApp, server } from '../../../dev/testing/renderApp';

async function openProducts() {
  await renderApp({ role: 'admin' });
  await openScreen('Products');
}

test('shows a product’s limits in the unit of its label', async () => {
  server.products.addProduct({ maxRatePerHa: 0.8, labelRateUnit: 'mL/ha', reEntryHours: 4 });
  await openProducts();

  expect(await screen.findByText('Max 800 mL/ha · re-entry 4 h')).toBeVisible();
});

test('finds a product by its active ingredient', async () => {
  server.products.addProduct({ name: 'Azora SC', activeIngredient: 'Azoxystrobin' });
  server.products.addProduct({ name: 'Emberly WG', activeIngredient: 'Boscalid' });
  await openProducts();

  await fillField('Search', 'boscalid');

  expect(screen.getByText('Emberly WG')).toBeVisible();
  expect(screen.queryByText('Azora SC')).toBeNull();
});

test('deactivates a product from its detail screen', async () => {
  const product = server.products.addProduct({ name: 'Azora SC' });
  await openProducts();

  await pressButton(/Azora SC/);
  await pressButton(/Deactivate/);

  expect(product.active).toBe(false);
});
