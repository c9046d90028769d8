import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { readCsvFixes } from './read-csv-fixes';

const HEADER = 'segment,timeMs,lat,lng,speedMps,accuracyM,headingDeg';
const TWO_FIXES = `${HEADER}\n0,0,46,11,,,\n0,10000,46.001,11,,,\n`;

function runReplay(...fileContents: string[]) {
  const directory = mkdtempSync(join(tmpdir(), 'bendline-replay-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const paths = fileContents.map((content, index) => {
    const path = join(directory, `${index}.${content.startsWith('<') ? 'gpx' : 'csv'}`);
    writeFileSync(path, content);
    return path;
  });
  const args = ['--import', 'tsx', join(import.meta.dirname, 'main.ts'), ...paths];
  return { paths, ...spawnSync(process.execPath, args, { encoding: 'utf8' }) };
}

test('an empty cell is a value that the device did not give', () => {
  expect(readCsvFixes(`${HEADER}\n0,1000,46.5,11.8,,5,`)).toEqual([
    [{ timeMs: 1000, lat: 46.5, lng: 11.8, speedMps: null, accuracyM: 5, headingDeg: null }],
  ]);
});

test('a change of segment starts a new list of fixes', () => {
  expect(readCsvFixes(`${TWO_FIXES}1,20000,47,11,,,`).map((fixes) => fixes.length)).toEqual([2, 1]);
});

test('a byte-order mark and Windows line ends are accepted', () => {
  expect(readCsvFixes(`\uFEFF${TWO_FIXES.replaceAll('\n', '\r\n')}`)).toEqual(readCsvFixes(TWO_FIXES));
});

test.each([
  ['', 'line 1: expected the header'],
  [`${TWO_FIXES}0,20000,46`, 'line 4: expected 7 cells, found 3'],
  [`${HEADER}\n0,0,north,11,,,`, 'line 2: lat is not a number'],
])('malformed file %# is refused with its line number', (text, message) => {
  expect(() => readCsvFixes(text)).toThrow(message);
});

test('the command prints the figures as one JSON line', () => {
  expect(runReplay(TWO_FIXES).stdout).toBe(
    '{"distanceM":111.2,"movingSeconds":10,"maxSpeedMps":11.12,"avgSpeedMps":11.12,"segments":1,"points":2}\n',
  );
});

test('a bad file fails the command with one line, and the other files are still replayed', () => {
  const { paths, status, stdout, stderr } = runReplay('not a track', TWO_FIXES);
  expect({ status, stderr }).toEqual({
    status: 1,
    stderr: `${paths[0]}: line 1: expected the header ${HEADER}\n`,
  });
  expect(JSON.parse(stdout).points).toBe(2);
});

test('a GPX route prints its length as the distance', () => {
  const { stdout } = runReplay(
    '<gpx><rte><rtept lat="46" lon="11"/><rtept lat="46.001" lon="11"/></rte></gpx>',
  );
  expect(JSON.parse(stdout)).toMatchObject({ distanceM: 111.2, movingSeconds: 0 });
});
