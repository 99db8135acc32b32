import { findDevelopmentSources } from '@dev/release/find-development-sources';

test.each([
  'dev/stand-ins/fake-feedback-sender.ts',
  'test/helpers/records.ts',
  'feedback-server/main.ts',
  'node_modules/sql.js/dist/sql-wasm.js',
  'node_modules/idb-keyval/dist/index.js',
  'node_modules/@testing-library/react-native/dist/index.js',
])('reports %s', (source) => {
  expect(findDevelopmentSources([source])).toEqual([source]);
});

test.each(['src/app.tsx', 'node_modules/expo/src/Expo.ts', 'node_modules/zod/dev/index.js'])(
  'allows %s',
  (source) => {
    expect(findDevelopmentSources([source])).toEqual([]);
  },
);
