import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const EXPORT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');

export interface ExportedBundle {
  /** Relative to `EXPORT_DIRECTORY`, as are the assets. */
  bundle: string;
  assets: { path: string }[];
}

export function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

export function readExportedBundles(): Record<'android' | 'ios', ExportedBundle> {
  const metadataPath = path.join(EXPORT_DIRECTORY, 'metadata.json');
  if (!existsSync(metadataPath)) {
    throw new Error(`${metadataPath} does not exist. Run "npm run export-bundles" first.`);
  }
  return readJson<{ fileMetadata: Record<'android' | 'ios', ExportedBundle> }>(metadataPath)
    .fileMetadata;
}

/** Returns the path of every module in either bundle, relative to the project directory. */
export function listBundledSources(): string[] {
  const sources = Object.values(readExportedBundles()).flatMap(
    ({ bundle }) =>
      readJson<{ sources: string[] }>(path.join(EXPORT_DIRECTORY, `${bundle}.map`)).sources,
  );
  return [...new Set(sources.map((source) => source.replace(/^\//, '')))];
}

/** Returns the innermost package directory that contains `source`, or null for our own code. */
export function getPackageDirectory(source: string): string | null {
  return /^.*node_modules\/(@[^/]+\/)?[^/.][^/]*(?=\/)/.exec(source)?.[0] ?? null;
}
