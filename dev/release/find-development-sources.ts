import { dependencies as previewDependencies } from '../package.json';
import { dependencies, devDependencies } from '../../package.json';
import { getPackageDirectory } from './bundle-sources';

const DEVELOPMENT_DIRECTORY_PATTERN = /^(dev|test|feedback-server|config)\//;

const DEVELOPMENT_PACKAGE_DIRECTORIES = Object.keys({ ...devDependencies, ...previewDependencies })
  .filter((packageName) => !(packageName in dependencies))
  .map((packageName) => `node_modules/${packageName}`);

/** Returns the `sources` that a production bundle must not contain. */
export function findDevelopmentSources(sources: string[]): string[] {
  return sources.filter(
    (source) =>
      DEVELOPMENT_DIRECTORY_PATTERN.test(source) ||
      DEVELOPMENT_PACKAGE_DIRECTORIES.includes(getPackageDirectory(source) ?? ''),
  );
}
