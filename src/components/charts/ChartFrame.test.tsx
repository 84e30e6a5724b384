import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime, openScreen, renderApp, server } from '../../../dev/testing/renderApp';
import { listLocalDates } from '../../utils/dates';

async function renderChart(name) {
  listLocalDates('2027-06-08', 15).forEach((date) =>
    server.weather.addDay({ date, dollarSpotRisk: 0.47, precipMm: 14 }),
  );
  await renderApp({ role: 'manager' });
  await openScreen('TurfOutlook');
  const chart = await screen.findByRole('img', { name });
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  await advanceTime(1000);
  return within(chart);
}

test.each([
  [/^Dollar spot risk/, '60%'],
  [/^Rain each day/, '20 mm'],
])('labels the vertical axis of %s with its unit', async (name, expectedTick) => {
  const chart = await renderChart(name);

  expect(chart.getByText(expectedTick)).toBeOnTheScreen();
});

test('shows the value of the touched point', async () => {
  const chart = await renderChart(/^Dollar spot risk/);

  await fireEvent(chart.getByTestId('chart-selection'), 'responderRelease', {
    nativeEvent: { locationX: 25 },
  });

  expect(chart.getByText('9 Jun · 47%')).toBeVisible();
});
