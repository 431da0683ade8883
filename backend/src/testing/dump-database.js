/** Every row of every table, as `{ table: rows }`. */
export async function dumpDatabase(db) {
  const tables = await db.introspection.getTables();
  const dump = async ({ name }) => [name, await db.selectFrom(name).selectAll().execute()];
  return Object.fromEntries(await Promise.all(tables.map(dump)));
}
