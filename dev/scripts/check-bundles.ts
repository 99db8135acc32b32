import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { hasAndroidBytecode, measureAndroidSizes } from '../release/bundle-sizes';
import { listBundledSources, readJson } from '../release/bundle-sources';
import { collectLicenses, LICENSES_PATH } from '../release/collect-licenses';
import { findDevelopmentSources } from '../release/find-development-sources';

function checkAndroidSizes(): void {
  if (!hasAndroidBytecode()) {
    console.log('Sizes are not checked: the budgets apply to bytecode, and this export has none');
    return;
  }
  for (const { name, byteCount, maxByteCount } of measureAndroidSizes()) {
    console.log(`${name}: ${(byteCount / 1e6).toFixed(2)} MB of ${maxByteCount / 1e6} MB`);
    assert(
      byteCount <= maxByteCount,
      `${name} is ${byteCount} bytes; the budget is ${maxByteCount}`,
    );
  }
}

const sources = listBundledSources();
assert(sources.includes('src/app.tsx'), 'The source maps do not list paths from the project root');
assert.deepEqual(findDevelopmentSources(sources), [], 'The bundles contain development code');
console.log(`None of the ${sources.length} bundled modules is development code`);

assert(
  isDeepStrictEqual(readJson(LICENSES_PATH), collectLicenses(sources)),
  `${LICENSES_PATH} is out of date. Run "npm run generate-licenses".`,
);

checkAndroidSizes();
