import type { Database } from '@/lib/database/schema';
import type { Preferences } from '@/lib/rules/preferences';

export async function savePreferences(
  database: Database,
  changes: Partial<Preferences>,
): Promise<void> {
  const rows = Object.entries(changes).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  await database.replaceInto('preferences').values(rows).execute();
}
