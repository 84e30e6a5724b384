import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/interactions';
import { dragMarker, getMapState } from '../../../dev/testing/map';
import { openScreen, renderApp, server } from '../../../dev/testing/renderApp';

async function openBoundaryEditor(courseFields = {}) {
  Object.assign(server.course.record, courseFields);
  await renderApp({ role: 'admin' });
  await openScreen('CourseBoundary');
}

test('saves a dragged vertex', async () => {
  await openBoundaryEditor();
  await dragMarker('Point 2', { lat: 41.319, lon: -73.885 });

  await pressButton('Save boundary');

  expect(server.course.record.boundary.coordinates[0][1]).toEqual([-73.885, 41.319]);
});

test('cannot save a self-crossing boundary', async () => {
  await openBoundaryEditor();

  await dragMarker('Point 2', { lat: 41.335, lon: -73.892 });

  expect(screen.getByRole('button', { name: 'Save boundary' })).toBeDisabled();
});

test('asks before discarding an edit', async () => {
  await openBoundaryEditor();
  await dragMarker('Point 2', { lat: 41.319, lon: -73.885 });

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('asks for the location of a course that has none', async () => {
  await openBoundaryEditor({ lat: null, lon: null, boundary: null });

  expect(screen.getByRole('button', { name: 'Set the location' })).toBeVisible();
});

test('shows no markers for a boundary of over 300 vertices', async () => {
  const ring = Array.from({ length: 301 }, (_, index) => [
    Math.cos(index / 48) / 200,
    Math.sin(index / 48) / 200,
  ]);

  await openBoundaryEditor({ boundary: { type: 'Polygon', coordinates: [[...ring, ring[0]]] } });

  expect(getMapState().markers).toEqual([]);
});
