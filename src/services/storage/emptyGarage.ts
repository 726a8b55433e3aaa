/*
 * Media files beside a database without vehicles mean that the database was lost, unless a deletion
 * or a restore was terminated. Those set a flag in the database's own header, so that the flag is
 * transactional and a lost database loses it too.
 */
import { sql } from 'drizzle-orm';

import type { Session } from '../database/openDatabase';

export async function allowEmptyGarage(session: Session): Promise<void> {
  await session.run(sql`PRAGMA user_version = 1`);
}

export async function isEmptyGarageAllowed(session: Session): Promise<boolean> {
  const [[userVersion]] = await session.values<[number]>(sql`PRAGMA user_version`);
  return userVersion === 1;
}
