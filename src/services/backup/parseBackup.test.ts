import { Buffer } from 'node:buffer';
import {
  createBackupText,
  createCabinetInProgress,
  startStore,
} from '../../../tests/support/store';
import type { Backup } from './backupSchema';
import { parseBackup } from './parseBackup';

let backupText: string;

beforeAll(async () => {
  const store = await startStore();
  await createCabinetInProgress(store);
  backupText = await createBackupText(store);
});

function parseText(text: string, encoding: BufferEncoding = 'utf8') {
  return parseBackup(Buffer.from(text, encoding).toString('base64'));
}

function buildRefusal(cause: string) {
  return { isValid: false, problem: expect.stringContaining(cause) };
}

it('accepts a backup that an editor has reformatted and given a byte order mark', async () => {
  const text = `\ufeff${JSON.stringify(JSON.parse(backupText), null, 2)}`;
  expect(await parseText(text)).toEqual({ isValid: true, value: JSON.parse(backupText) });
});

it('refuses a file that is cut short', async () => {
  expect(await parseText(backupText.slice(0, -1))).toEqual(buildRefusal('part of it is missing'));
});

it.each([
  ['a CSV file', 'Name,Length\nShelf,560'],
  ['other JSON', '{"version":1}'],
  ['an empty file', ''],
])('refuses %s', async (_name, text) => {
  expect(await parseText(text)).toEqual(buildRefusal('not a Ripwise backup'));
});

it('refuses a newer version, whatever its shape', async () => {
  const text = '{"format":"ripwise-backup","version":2}';
  expect(await parseText(text)).toEqual(buildRefusal('newer version'));
});

const getResult = (backup: Backup) => backup.projects[0].result!;

it.each<[string, (backup: Backup) => unknown, string]>([
  [
    'a negative length',
    backup => (backup.projects[0].parts[1].lengthMm = -1),
    'projects[0].parts[1].lengthMm',
  ],
  ['a repeated offcut', backup => backup.offcuts.push(backup.offcuts[0]), 'appears twice'],
  ['a missing material', backup => backup.materials.pop(), 'material of an offcut is missing'],
  ['a missing band type', backup => backup.bandTypes.pop(), 'in “Cabinet”, the band type'],
  ['a missing offcut', backup => backup.offcuts.pop(), 'missing from the rack'],
  [
    'a sheet part without a width',
    backup => (backup.projects[0].parts[0].widthMm = null),
    'wrong kind',
  ],
  [
    'a part number that would be issued again',
    backup => (backup.projects[0].project.nextPartNumber = 3),
    'has not issued',
  ],
  [
    'a displaced part',
    backup => (getResult(backup).materialPlans[0].plan.layouts[0].placements[0].x += 1),
    'fails the layout check',
  ],
  [
    'a displaced recut',
    backup => (getResult(backup).recuts[0].plan.layouts[0].placements[0].x += 1),
    'fails the layout check',
  ],
  [
    'a plan made for another kerf',
    backup => (getResult(backup).materialPlans[0].job.kerfMm = 0),
    'does not match the parts and stock',
  ],
  [
    'a recut of an unknown piece',
    backup => (getResult(backup).recuts[0].spoiledPiece.placementIndex = 99),
    'a recut does not match',
  ],
  [
    'a check of an unknown step',
    backup => backup.projects[0].cutProgress[0].checkedStepNumbers.push(99),
    'checked cuts do not match',
  ],
])('refuses a backup with %s', async (_name, damageBackup, cause) => {
  const backup = JSON.parse(backupText);
  damageBackup(backup);
  expect(await parseText(JSON.stringify(backup))).toEqual(buildRefusal(cause));
});
