import { integer } from 'drizzle-orm/sqlite-core';

/** Every insert and update sets it. Of two versions of a row, a restore keeps the later one. */
export function defineUpdatedAt() {
  return integer()
    .notNull()
    .$onUpdateFn(() => Date.now());
}
