import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { compareStrings } from '@/lib/text';
import type { PackageLicense } from '@/lib/licenses/package-license';

import { dependencies } from '../../package.json';
import { getPackageDirectory, PROJECT_DIRECTORY, readJson } from './bundle-sources';

export const LICENSES_PATH = path.join(PROJECT_DIRECTORY, 'src/lib/licenses/licenses.json');

const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

interface PackageManifest {
  name: string;
  license: string;
}

/** Joins hard-wrapped lines, so that the text wraps to the screen. */
function unwrapParagraphs(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

function readLicenseText(directory: string, { name, license }: PackageManifest): string {
  const texts = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .map((fileName) => unwrapParagraphs(readFileSync(path.join(directory, fileName), 'utf8')));
  return texts.join('\n\n') || `${name} is published under the ${license} licence.`;
}

/** Covers the packages in `sources`, and the direct dependencies, of which some are only native. */
export function collectLicenses(sources: string[]): PackageLicense[] {
  const packageDirectories = new Set([
    ...Object.keys(dependencies).map((packageName) => `node_modules/${packageName}`),
    ...sources.flatMap((source) => getPackageDirectory(source) ?? []),
  ]);
  const entriesByName = new Map(
    [...packageDirectories].sort().map((packageDirectory) => {
      const directory = path.join(PROJECT_DIRECTORY, packageDirectory);
      const manifest = readJson<PackageManifest>(path.join(directory, 'package.json'));
      const { name, license } = manifest;
      return [name, { name, license, text: readLicenseText(directory, manifest) }];
    }),
  );
  return [...entriesByName.values()].sort((first, second) =>
    compareStrings(first.name, second.name),
  );
}
