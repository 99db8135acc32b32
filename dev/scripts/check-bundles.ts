import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import {
  EXPORT_DIRECTORY,
  listBundledSources,
  readExportedBundles,
  readJson,
  type ExportedBundle,
} from '../release/bundle-sources';
import { collectLicenses, LICENSES_PATH } from '../release/collect-licenses';
import { findDevelopmentSources } from '../release/find-development-sources';

const MAX_BYTECODE_BYTES = 6_400_000;
const MAX_TOTAL_BYTES = 8_000_000;

function getByteCount(exportedPath: string): number {
  return statSync(path.join(EXPORT_DIRECTORY, exportedPath)).size;
}

function checkSize(label: string, byteCount: number, maxByteCount: number): void {
  console.log(`${label}: ${(byteCount / 1e6).toFixed(2)} MB of ${maxByteCount / 1e6} MB`);
  assert(
    byteCount <= maxByteCount,
    `${label} is ${byteCount} bytes; the budget is ${maxByteCount}`,
  );
}

function checkAndroidSizes({ bundle, assets }: ExportedBundle): void {
  if (!bundle.endsWith('.hbc')) {
    console.log('Sizes are not checked: the budgets apply to bytecode, and this export has none');
    return;
  }
  const assetBytes = assets.reduce((sum, asset) => sum + getByteCount(asset.path), 0);
  checkSize('Android bytecode', getByteCount(bundle), MAX_BYTECODE_BYTES);
  checkSize('Android bytecode and assets', getByteCount(bundle) + assetBytes, MAX_TOTAL_BYTES);
}

const sources = listBundledSources();
assert(sources.includes('src/app.tsx'), 'The source maps do not list paths from the project root');
assert.deepEqual(findDevelopmentSources(sources), [], 'The bundles contain development code');
console.log(`None of the ${sources.length} bundled modules is development code`);

assert(
  isDeepStrictEqual(readJson(LICENSES_PATH), collectLicenses(sources)),
  `${LICENSES_PATH} is out of date. Run "npm run generate-licenses".`,
);

checkAndroidSizes(readExportedBundles().android);
