import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';

import { EXPORT_DIRECTORY, readExportedBundles } from './bundle-sources';

const MAX_BYTECODE_BYTES = 6_400_000;
const MAX_TOTAL_BYTES = 8_000_000;

export interface BundleSize {
  name: string;
  byteCount: number;
  maxByteCount: number;
}

function getByteCount(exportedPath: string): number {
  return statSync(path.join(EXPORT_DIRECTORY, exportedPath)).size;
}

/** False after an export with `--no-bytecode`. */
export function hasAndroidBytecode(): boolean {
  return readExportedBundles().android.bundle.endsWith('.hbc');
}

export function measureAndroidSizes(): BundleSize[] {
  assert(hasAndroidBytecode(), 'The size budgets apply to bytecode, and this export has none');
  const { bundle, assets } = readExportedBundles().android;
  const bytecodeBytes = getByteCount(bundle);
  const assetBytes = assets.reduce((sum, asset) => sum + getByteCount(asset.path), 0);
  return [
    { name: 'Android bytecode', byteCount: bytecodeBytes, maxByteCount: MAX_BYTECODE_BYTES },
    {
      name: 'Android bytecode and assets',
      byteCount: bytecodeBytes + assetBytes,
      maxByteCount: MAX_TOTAL_BYTES,
    },
  ];
}
