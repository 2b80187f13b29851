// Copies all that the backend's database holds of one account. Resolves to a
// function that puts the copy back, as restoring the whole database would.
export async function backUp({db}, {user}) {
  const names = (await db.introspection.getTables())
    .filter(table => table.columns.some(({name}) => name === 'owner_id'))
    .map(table => table.name);
  const select = (table, column) =>
    db.selectFrom(table).selectAll().where(column, '=', user.id).execute();
  const [owner] = await select('users', 'id');
  const copies = await Promise.all(names.map(name => select(name, 'owner_id')));

  return () =>
    db.transaction().execute(async trx => {
      await trx
        .updateTable('users')
        .set(owner)
        .where('id', '=', user.id)
        .execute();
      for (const [index, name] of names.entries()) {
        await trx.deleteFrom(name).where('owner_id', '=', user.id).execute();
        for (const record of copies[index]) {
          await trx.insertInto(name).values(record).execute();
        }
      }
    });
}
