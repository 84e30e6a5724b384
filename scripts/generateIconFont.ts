/** Writes the subset of the icon font that the app uses. npm runs this after each install. */

import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

import { ICON_CODE_POINTS } from '../src/theme/iconCodePoints';

const OUTPUT_PATH = 'assets/icons.ttf';

const fullFont = readFileSync(require.resolve('@mdi/font/fonts/materialdesignicons-webfont.ttf'));
const characters = String.fromCodePoint(...Object.values(ICON_CODE_POINTS));

void subsetFont(fullFont, characters).then((font) => writeFileSync(OUTPUT_PATH, font));
