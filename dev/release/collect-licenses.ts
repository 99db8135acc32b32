import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { compareStrings } from '@/lib/text';
import type { PackageLicense } from '@/lib/licenses/package-license';

import { dependencies } from '../../package.json';
import { getPackageDirectory, PROJECT_DIRECTORY, readJson } from './bundle-sources';

export const LICENSES_PATH = path.join(PROJECT_DIRECTORY, 'src/lib/licenses/licenses.json');

const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

/** Meta publishes these without a licence file, under the same notice as React Native. */
const META_PACKAGE_PATTERN = /^(@react-native\/|metro-runtime$)/;

interface PackageManifest {
  name: string;
  license: string;
}

/** Joins hard-wrapped lines and drops rulers, so that the text wraps to the screen. */
function unwrapParagraphs(text: string): string {
  const paragraphs = text
    .replace(/^[-=]{3,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

function readLicenseText(packageDirectory: string, packageName: string): string {
  const directory = path.join(
    PROJECT_DIRECTORY,
    META_PACKAGE_PATTERN.test(packageName) ? 'node_modules/react-native' : packageDirectory,
  );
  const texts = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .map((fileName) => unwrapParagraphs(readFileSync(path.join(directory, fileName), 'utf8')));
  if (texts.length === 0) throw new Error(`Package ${packageName} has no licence file`);
  return texts.join('\n\n');
}

/** Covers the packages in `sources`, and the direct dependencies, of which some are only native. */
export function collectLicenses(sources: string[]): PackageLicense[] {
  const packageDirectories = new Set([
    ...Object.keys(dependencies).map((packageName) => `node_modules/${packageName}`),
    ...sources.flatMap((source) => getPackageDirectory(source) ?? []),
  ]);
  const entriesByName = new Map(
    [...packageDirectories].sort().map((packageDirectory) => {
      const manifestPath = path.join(PROJECT_DIRECTORY, packageDirectory, 'package.json');
      const { name, license } = readJson<PackageManifest>(manifestPath);
      return [name, { name, license, text: readLicenseText(packageDirectory, name) }];
    }),
  );
  return [...entriesByName.values()].sort((first, second) =>
    compareStrings(first.name, second.name),
  );
}
