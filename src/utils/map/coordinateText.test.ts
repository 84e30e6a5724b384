import { formatCoordinates, parseCoordinates } from './coordinateText';

test.each([
  '41.3243, -73.8921',
  '41.3243,-73.8921',
  ' (41.3243 −73.8921) ',
  '41,3243; -73,8921',
  '41,3243, -73,8921',
  '41.3243° N, 73.8921° W',
  '41,3243° N, 73,8921° O',
  `41°19'27.48"N 73°53'31.56"W`,
  'https://maps.example/place/Club/@41.3243,-73.8921,17z',
  'https://maps.example/?ll=41.3243%2C-73.8921',
])('parses %s', (text) => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(41.3243, 6),
    lon: expect.closeTo(-73.8921, 6),
  });
});

test('parses the southern and eastern hemispheres', () => {
  expect(parseCoordinates('37.97 S 145.03 E')).toEqual({ lat: -37.97, lon: 145.03 });
});

test.each(['', 'Heron Creek', '41.3243', '41,32', '91.0, 10.0', '41.0, 181.0', `41°61'N 73°W`])(
  'rejects "%s"',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);

test('formats coordinates to six decimals', () => {
  expect(formatCoordinates({ lat: 41.32431249, lon: -73.8921 })).toBe('41.324312, -73.8921');
});
