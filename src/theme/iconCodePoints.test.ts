import { globSync, readFileSync } from 'node:fs';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { ICON_CODE_POINTS } from './iconCodePoints';

test('every code point is that of the icon with its name', () => {
  const wrongEntries = Object.entries(ICON_CODE_POINTS).filter(
    ([name, codePoint]) => MaterialCommunityIcons.glyphMap[name] !== codePoint,
  );

  expect(wrongEntries).toEqual([]);
});

test('every icon is named in the source', () => {
  const source = globSync('src/**/*.{ts,tsx}')
    .filter((path) => !/\.test\.|iconCodePoints/.test(path))
    .map((path) => readFileSync(path, 'utf8'))
    .join('');

  const unusedNames = Object.keys(ICON_CODE_POINTS).filter(
    (name) => !source.includes(`'${name}'`) && !source.includes(`"${name}"`),
  );

  expect(unusedNames).toEqual([]);
});
