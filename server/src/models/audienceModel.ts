import { prepareStatement, type Database } from '../database/connection';

/** Returns the id of the audience of exactly these users. */
export function findOrInsertAudience(database: Database, userIds: string[]): number {
  const userIdsJson = JSON.stringify(userIds.toSorted());
  const selectSql = 'SELECT id FROM audiences WHERE user_ids_json = ?';
  const storedId = prepareStatement<number>(database, selectSql).pluck().get(userIdsJson);
  if (storedId !== undefined) return storedId;

  const insertSql = 'INSERT INTO audiences (user_ids_json) VALUES (?)';
  const id = Number(prepareStatement(database, insertSql).run(userIdsJson).lastInsertRowid);
  const memberSql = 'INSERT INTO audience_members (user_id, audience_id) SELECT value, ? FROM json_each(?)';
  prepareStatement(database, memberSql).run(id, userIdsJson);
  return id;
}
