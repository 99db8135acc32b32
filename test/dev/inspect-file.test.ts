import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { getFixturePath } from '@test/helpers/import-files';

const EXPORT_PATH = getFixturePath('bg-stats-export.json');
const directory = mkdtempSync(join(tmpdir(), 'inspect-file-'));

afterAll(() => rmSync(directory, { recursive: true }));

function inspectFiles(...args) {
  const env = { ...process.env, TZ: 'America/New_York' };
  const command = ['--import', 'tsx', 'dev/scripts/inspect-file.ts', ...args];
  return spawnSync(process.execPath, command, { env, encoding: 'utf8' });
}

function writeTemporaryFile(name, content) {
  writeFileSync(join(directory, name), content);
  return join(directory, name);
}

it('prints the CSV of all files to stdout and their previews to stderr', () => {
  const { status, stdout, stderr } = inspectFiles(
    EXPORT_PATH,
    getFixturePath('shared-play.bgsplay'),
  );
  expect(status).toBe(0);
  expect(stdout).toContain(',2024-03-02T10:00:00-05:00,Pandemic,coop,,Home,Ann,,false,lost,');
  expect(stdout).toContain(',2024-08-03T19:00:00-04:00,Azul,highest,,,Max,51,true,,\r\n');
  expect(stderr).toContain('plays: 6 new, 0 already here');
});

it('prints a backup with --backup, and accepts that backup as a file', () => {
  const backupPath = writeTemporaryFile(
    'backup.json',
    inspectFiles('--backup', EXPORT_PATH).stdout,
  );
  const { stdout, stderr } = inspectFiles(backupPath);
  expect(stderr).toContain('checksum valid');
  expect(stdout).toContain(',Azul,highest,40,Home,Ann,60,true,,Down to the last tile.\r\n');
});

it("prints the app's message and exits with 1 for a refused file", () => {
  const { status, stdout, stderr } = inspectFiles(writeTemporaryFile('empty.csv', ''));
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr).toContain('This file is empty.');
});
