/** Checks the output of `npm run export:phone -- --source-maps`. */

import { readFileSync, statSync } from 'node:fs';

import { sumValues } from '../src/utils/numbers';
import devAccounts from './accounts.json';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BUNDLE_MEGABYTES = 7;
/** Three weights of Inter and one icon set. An import from a font package's index adds them all. */
const EXPECTED_FONT_COUNT = 4;
/** The whole icon font would add 1.3 MB. */
const MAX_FONT_MEGABYTES = 1.2;

interface PlatformExport {
  bundle: string;
  assets: { ext: string; path: string }[];
}

function listExportErrors({ bundle: bundlePath, assets }: PlatformExport): string[] {
  const bundle = readFileSync(`dist/${bundlePath}`);
  const sourceMap = readFileSync(`dist/${bundlePath}.map`, 'utf8');
  const { sources }: { sources: string[] } = JSON.parse(sourceMap);
  const megabytes = bundle.length / BYTES_PER_MEGABYTE;
  const fonts = assets.filter(({ ext }) => ext === 'ttf');
  const fontCount = fonts.length;
  const fontBytes = sumValues(fonts.map(({ path }) => statSync(`dist/${path}`).size));
  const fontMegabytes = fontBytes / BYTES_PER_MEGABYTE;
  console.info(
    `${bundlePath}: ${megabytes.toFixed(2)} MB, ${sources.length} modules, ${fontCount} fonts of ${fontMegabytes.toFixed(2)} MB`,
  );

  const devModules = sources.filter((source) => source.startsWith('/dev/'));
  // The source map leaves JSON modules out, so the test logins are found by value.
  const devCredentials = Object.values(devAccounts)
    .flatMap(({ email, password }) => [email, password])
    .filter((credential) => bundle.includes(credential));
  const errors = [...devModules, ...devCredentials].map((item) => `contains ${item}`);
  if (!sources.includes('/App.tsx')) errors.push('has source paths that do not start at the root');
  if (megabytes > MAX_BUNDLE_MEGABYTES) errors.push(`exceeds ${MAX_BUNDLE_MEGABYTES} MB`);
  if (fontCount !== EXPECTED_FONT_COUNT) {
    errors.push(`has ${fontCount} fonts, expected ${EXPECTED_FONT_COUNT}`);
  }
  if (fontMegabytes > MAX_FONT_MEGABYTES) {
    errors.push(`has ${fontMegabytes} MB of fonts, expected at most ${MAX_FONT_MEGABYTES}`);
  }
  return errors.map((error) => `${bundlePath} ${error}`);
}

const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));
const errors = [fileMetadata.android, fileMetadata.ios].flatMap(listExportErrors);
if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exit(1);
}
