import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const PROJECT_FILES = ['app.config.ts', 'package.json', 'tsconfig.json', 'assets', 'config', 'src'];

let projectDirectory;
let manifest;

function runExpo(commandArguments, FEEDBACK_URL) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', FEEDBACK_URL },
    stdio: 'pipe',
  });
}

function readIosFile(name) {
  return readFileSync(path.join(projectDirectory, 'ios/Boxlid', name), 'utf8');
}

function readAndroidXml(name) {
  return XML.readXMLAsync({ path: path.join(projectDirectory, 'android/app/src/main', name) });
}

function listPermissions({ isRemoved }) {
  return manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

// Generates both native projects from a copy, which needs no native SDK.
beforeAll(async () => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'boxlid-prebuild-'));
  for (const name of PROJECT_FILES) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install'], 'https://feedback.invalid/feedback');
  manifest = await readAndroidXml('AndroidManifest.xml');
}, 180_000);

afterAll(() => rmSync(projectDirectory, { recursive: true, force: true }));

test('a production build fails without an HTTPS feedback URL', () => {
  expect(() => runExpo(['prebuild', '--no-install'], 'http://feedback.invalid/feedback')).toThrow(
    'FEEDBACK_URL must be the HTTPS URL',
  );
});

describe('Android', () => {
  test('turns off backups and names the extraction rules', () => {
    expect(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', async (mode) => {
    const rules = await readAndroidXml('res/xml/data_extraction_rules.xml');
    const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
      $: { domain, path: '.' },
    }));
    expect(rules['data-extraction-rules'][mode]).toEqual([{ exclude }]);
  });

  test('declares only the permissions that features use', () => {
    // expo-image-picker adds CAMERA when Gradle merges the manifests.
    expect(listPermissions({ isRemoved: false })).toEqual([
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('removes the unused permissions of the template and the libraries', () => {
    expect(listPermissions({ isRemoved: true })).toEqual([
      'ACCESS_NETWORK_STATE',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  test('does not require a camera', () => {
    expect(manifest.manifest['uses-feature']).toContainEqual({
      $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' },
    });
  });
});

describe('iOS', () => {
  test('excludes every data directory from iCloud Backup before JavaScript starts', () => {
    const [launchSource] = readIosFile('AppDelegate.swift').split('factory.startReactNative');
    expect(launchSource).toContain('isExcludedFromBackup = true');
    expect(JSON.parse(/for directoryName in (\[.*\])/.exec(launchSource)[1])).toEqual(
      expect.arrayContaining([
        'SQLite',
        'photos',
        'backups',
        'checkpoints',
        'feedback',
        'state',
        'quarantine',
      ]),
    );
  });

  test('has usage descriptions only for the camera and the photo library', () => {
    expect(readIosFile('Info.plist').match(/NS\w+UsageDescription/g)).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('does not expose its documents in the Files app', () => {
    expect(readIosFile('Info.plist')).not.toContain('UIFileSharingEnabled');
  });

  test('declares no tracking', () => {
    const privacyManifest = readIosFile('PrivacyInfo.xcprivacy');
    expect(privacyManifest).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
    expect(privacyManifest).not.toMatch(/Tracking<\/key>\s*<true\/>/);
  });

  test('declares the data of the feedback form and nothing else', () => {
    const dataTypePattern = /(?<=<string>NSPrivacyCollectedDataType)(?!Purpose)\w+/g;
    expect(readIosFile('PrivacyInfo.xcprivacy').match(dataTypePattern)).toEqual([
      'CustomerSupport',
      'EmailAddress',
      'PhotosorVideos',
      'OtherDiagnosticData',
    ]);
  });
});
