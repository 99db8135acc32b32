const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const UI_PACKAGES = {
  regex: '^(react|expo|nativewind|@react-|@expo|@gorhom|@shopify|@tanstack|lucide)',
  message: 'Layers from services/ down also run in Node, so they import no UI or Expo package.',
};
const DEVELOPMENT_CODE = {
  regex: '^(@dev|@test)/|(^|/)dev/',
  message: 'src/ must not import dev/ or test/.',
};
const PACKAGE_ROOTS = ['date-fns', 'lucide-react-native'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import each member by its own path. The package root adds megabytes to the bundle.',
}));

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'contexts', 'platform/expo'];
const DATA_LAYERS = ['repositories', 'database'];

function restrictImports(files, forbiddenLayers, extraPatterns = []) {
  const layerPatterns = forbiddenLayers.map((layer) => ({
    regex: `^(@|\\.\\.)/${layer}/`,
    message: `This file is below ${layer}/ in the dependency order (docs/architecture.md).`,
  }));
  const patterns = [DEVELOPMENT_CODE, ...layerPatterns, ...extraPatterns];
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { paths: PACKAGE_ROOTS, patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    // These rules parse every imported package, and tsc already reports the same errors.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  restrictImports(['src/**', 'index.ts'], []),
  restrictImports(['src/screens/**'], [...DATA_LAYERS, 'platform/expo']),
  restrictImports(
    ['src/components/**', 'src/hooks/**', 'src/contexts/**'],
    ['screens', 'platform/expo', ...DATA_LAYERS],
  ),
  restrictImports(['src/services/**'], UI_LAYERS, [UI_PACKAGES]),
  restrictImports(['src/services/feedback/**'], [...UI_LAYERS, ...DATA_LAYERS], [UI_PACKAGES]),
  restrictImports(['src/repositories/**'], [...UI_LAYERS, 'services'], [UI_PACKAGES]),
  restrictImports(['src/database/**'], [...UI_LAYERS, 'services', 'repositories'], [UI_PACKAGES]),
  restrictImports(
    ['src/lib/**', 'src/schemas/**'],
    [...UI_LAYERS, ...DATA_LAYERS, 'services'],
    [UI_PACKAGES],
  ),
]);
