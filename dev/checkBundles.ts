/** Checks the output of `npm run export:phone -- --source-maps`. */

import { readFileSync } from 'node:fs';

import devAccounts from './accounts.json';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BUNDLE_MEGABYTES = 7;

function listBundleErrors(bundlePath: string): string[] {
  const bundle = readFileSync(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const megabytes = bundle.length / BYTES_PER_MEGABYTE;
  console.info(`${bundlePath}: ${megabytes.toFixed(2)} MB, ${sources.length} modules`);

  const devModules = sources.filter((source) => /^\/?dev\//.test(source));
  const devCredentials = Object.values(devAccounts)
    .flatMap(({ email, password }) => [email, password])
    .filter((credential) => bundle.includes(credential));
  const errors = [...devModules, ...devCredentials].map((item) => `${bundlePath} contains ${item}`);
  if (megabytes > MAX_BUNDLE_MEGABYTES) {
    errors.push(`${bundlePath} exceeds ${MAX_BUNDLE_MEGABYTES} MB`);
  }
  return errors;
}

const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));
const errors = ['android', 'ios'].flatMap((platform) =>
  listBundleErrors(`dist/${fileMetadata[platform].bundle}`),
);
if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exit(1);
}
