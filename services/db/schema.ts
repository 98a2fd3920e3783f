import { groupBy } from '@/lib/lists';
import type { Reader } from './database';

export interface TableShape {
  name: string;
  /** Without generated columns. */
  columns: { name: string; type: string }[];
}

const ORDINARY = "owner.schema = 'main' AND owner.type = 'table' AND owner.name NOT GLOB 'sqlite_*'";

/** The tables that hold data, each after those that it refers to. Search indexes are not among them. */
export async function listTables(db: Reader): Promise<TableShape[]> {
  const columns = await db.query<{ owner: string; name: string; type: string }>(
    `SELECT owner.name AS owner, field.name, field.type FROM pragma_table_list owner, pragma_table_info(owner.name) field
     WHERE ${ORDINARY} ORDER BY owner.name, field.cid`,
  );
  const links = await db.query<{ owner: string; parent: string }>(
    `SELECT owner.name AS owner, link."table" AS parent FROM pragma_table_list owner, pragma_foreign_key_list(owner.name) link
     WHERE ${ORDINARY}`,
  );
  const unplaced = groupBy(columns, ({ owner }) => owner);
  function withParents(name: string): TableShape[] {
    const own = unplaced.get(name);
    if (!own) return [];
    unplaced.delete(name);
    const parents = links.filter(({ owner }) => owner === name).flatMap(({ parent }) => withParents(parent));
    return [...parents, { name, columns: own }];
  }
  return [...unplaced.keys()].flatMap(withParents);
}
