import {
  addVertex,
  buildOutlineGeometry,
  createOutlineDraft,
  deleteVertex,
  EMPTY_OUTLINE,
  moveVertex,
} from './outlineEditing';
import { findOutlineError } from './outlineValidation';

/** text is "x y, x y, …" in thousandths of a degree. */
function parseRing(text: string) {
  const positions = text
    .split(', ')
    .map((pair) => pair.split(' ').map((value) => Number(value) / 1000));
  return [...positions, positions[0]];
}

function buildPolygon(...rings: string[]) {
  return { type: 'Polygon', coordinates: rings.map(parseRing) };
}

function buildMultiPolygon(...rings: string[]) {
  return { type: 'MultiPolygon', coordinates: rings.map((ring) => [parseRing(ring)]) };
}

const SQUARE = '0 0, 9 0, 9 9, 0 9';
const INNER_TRIANGLE = '3 3, 6 3, 3 6';
const DISTANT_TRIANGLE = '20 0, 22 0, 20 2';

test.each([
  ['a polygon with a hole', buildPolygon(SQUARE, INNER_TRIANGLE)],
  ['a MultiPolygon', buildMultiPolygon(SQUARE, DISTANT_TRIANGLE)],
])('an unedited draft of %s builds the same geometry', (_name, geometry) => {
  expect(buildOutlineGeometry(createOutlineDraft(geometry))).toEqual(geometry);
});

test('a repeated position becomes one vertex', () => {
  expect(createOutlineDraft(buildPolygon('0 0, 9 0, 9 0, 9 9')).vertices).toHaveLength(3);
});

test('a new outline keeps its vertices in the order of the taps', () => {
  const concavePolygon = buildPolygon('0 0, 9 0, 9 9, 5 1, 0 9');

  const draft = concavePolygon.coordinates[0]
    .slice(0, -1)
    .reduce((current, [lon, lat]) => addVertex(current, { lat, lon }), EMPTY_OUTLINE);

  expect(buildOutlineGeometry(draft)).toEqual(concavePolygon);
});

test.each([
  ['first edge', { lon: 0.004, lat: -0.001 }, ['0 0, 4 -1, 9 0, 9 9, 0 9', INNER_TRIANGLE]],
  ['closing edge', { lon: -0.001, lat: 0.004 }, [`${SQUARE}, -1 4`, INNER_TRIANGLE]],
  ['hole', { lon: 0.005, lat: 0.005 }, [SQUARE, '3 3, 6 3, 5 5, 3 6']],
])(
  'a tap near the %s of a saved outline inserts a vertex there',
  (_name, position, expectedRings) => {
    const draft = addVertex(createOutlineDraft(buildPolygon(SQUARE, INNER_TRIANGLE)), position);

    expect(buildOutlineGeometry(draft)).toEqual(buildPolygon(...expectedRings));
  },
);

test('moving the first vertex keeps the ring closed', () => {
  const draft = moveVertex(createOutlineDraft(buildPolygon(SQUARE)), 0, { lon: 0.001, lat: 0.002 });

  expect(buildOutlineGeometry(draft)).toEqual(buildPolygon('1 2, 9 0, 9 9, 0 9'));
});

test('deleting a vertex joins its neighbours', () => {
  const draft = deleteVertex(createOutlineDraft(buildPolygon(SQUARE)), 2);

  expect(buildOutlineGeometry(draft)).toEqual(buildPolygon('0 0, 9 0, 0 9'));
});

test.each([
  ['hole', buildPolygon(SQUARE, INNER_TRIANGLE)],
  ['part', buildMultiPolygon(SQUARE, DISTANT_TRIANGLE)],
])('deleting a vertex of a triangular %s deletes its ring', (_name, geometry) => {
  expect(buildOutlineGeometry(deleteVertex(createOutlineDraft(geometry), 4))).toEqual(
    buildPolygon(SQUARE),
  );
});

test('deleting a vertex of the only triangle leaves too few vertices', () => {
  const draft = deleteVertex(createOutlineDraft(buildPolygon(INNER_TRIANGLE)), 0);

  expect(findOutlineError(draft)).toBe('tooFewVertices');
});

test.each([
  ['a polygon with a hole', null, buildPolygon(SQUARE, INNER_TRIANGLE)],
  ['parts that touch at a vertex', null, buildMultiPolygon('0 0, 4 4, 0 8', '4 4, 8 0, 8 8')],
  ['a figure of eight', 'selfCrossing', buildPolygon('0 0, 9 0, 0 9, 9 9')],
  ['a hole that leaves its polygon', 'selfCrossing', buildPolygon(SQUARE, '3 3, 12 3, 3 6')],
  ['collinear vertices', 'tooSmall', buildPolygon('0 0, 1 0, 2 0')],
  ['a polygon over 100 km²', 'tooLarge', buildPolygon('0 0, 100 0, 100 100, 0 100')],
])('the error code of %s is %s', (_name, expectedErrorCode, geometry) => {
  expect(findOutlineError(createOutlineDraft(geometry))).toBe(expectedErrorCode);
});
