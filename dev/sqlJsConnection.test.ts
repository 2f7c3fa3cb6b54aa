import { createTestConnection } from '../tests/support/createTestConnection';

async function createConnectionWithTables() {
  const connection = await createTestConnection();
  await connection.executeTransaction([
    { sql: 'CREATE TABLE parent (id INTEGER PRIMARY KEY)' },
    { sql: 'CREATE TABLE child (parent_id INTEGER REFERENCES parent (id))' },
  ]);
  return connection;
}

it('returns committed rows as objects', async () => {
  const connection = await createConnectionWithTables();
  await connection.executeTransaction([{ sql: 'INSERT INTO parent VALUES (?)', parameters: [7] }]);

  expect(await connection.queryRows({ sql: 'SELECT * FROM parent' })).toEqual([{ id: 7 }]);
});

it('rolls back a transaction that violates a foreign key', async () => {
  const connection = await createConnectionWithTables();

  await expect(
    connection.executeTransaction([
      { sql: 'INSERT INTO parent VALUES (1)' },
      { sql: 'INSERT INTO child VALUES (2)' },
    ]),
  ).rejects.toThrow('FOREIGN KEY');
  expect(await connection.queryRows({ sql: 'SELECT * FROM parent' })).toEqual([]);
});
