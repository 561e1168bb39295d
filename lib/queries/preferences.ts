import type { Database } from '@/lib/database/schema';
import { preferencesSchema, type Preferences } from '@/lib/rules/preferences';

export async function getPreferences(database: Database): Promise<Preferences> {
  const rows = await database.selectFrom('preferences').selectAll().execute();
  const storedValues = rows.map(({ name, value }): [string, unknown] => [name, JSON.parse(value)]);
  return preferencesSchema.parse(Object.fromEntries(storedValues));
}
