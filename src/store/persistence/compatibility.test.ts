import { readFileSync } from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';
import { createSqlJsConnection } from '../../../dev/sqlJsConnection';
import { createTestServices, unwrapValue } from '../../../tests/support';
import { loadAllRecords, restoreFile, startStore } from '../../../tests/support/store';
import { selectRackOffcuts } from '../offcuts/offcutsSlice';
import { selectReport } from '../results/reportSelectors';

function readFixture(fileName: string): string {
  return readFileSync(path.join(__dirname, '../../../tests/fixtures/version1', fileName), 'utf8');
}

async function openDatabaseFixture() {
  const { Database } = await initSqlJs();
  const database = new Database();
  database.exec(readFixture('database.sql'));
  return startStore(
    createTestServices({ openDatabase: async () => createSqlJsConnection(database) }),
  );
}

async function restoreBackupFixture() {
  const services = createTestServices();
  const store = await startStore(services);
  unwrapValue(await restoreFile(store, services, readFixture('backup.json')));
  return store;
}

const fixture = JSON.parse(readFixture('backup.json'));

describe.each([
  ['database', openDatabaseFixture],
  ['backup', restoreBackupFixture],
])('a version 1 %s', (_name, openFixture) => {
  it('gives its projects with their parts, stock and checked steps', async () => {
    const { projects, contents } = await loadAllRecords(await openFixture());
    for (const { project, parts, stock, cutProgress } of fixture.projects) {
      expect(projects[project.id]).toMatchObject(project);
      expect(contents[project.id]).toMatchObject({ parts, stock, cutProgress });
    }
  });

  it('gives current plans', async () => {
    const store = await openFixture();
    const { projects } = await loadAllRecords(store);
    const reports = Object.keys(projects).map(id => selectReport(store.getState(), id));
    expect(reports.map(report => report?.isCurrent)).toEqual([true, true]);
  });

  it('gives its rack', async () => {
    const expectedOffcuts = fixture.offcuts.filter(offcut => offcut.consumedByResultId === null);
    const offcuts = selectRackOffcuts((await openFixture()).getState());
    expect(new Set(offcuts)).toEqual(new Set(expectedOffcuts));
  });
});
