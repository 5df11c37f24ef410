import * as v from 'valibot';

import type { Database } from '../services/database';
import type { Settings } from '../types/settings';

/** Each setting is one row that holds JSON. A missing or damaged row yields the default. */
const storedSettingsSchema = v.object({
  defaultPaletteId: v.fallback(v.pipe(v.string(), v.parseJson(), v.nullable(v.string())), null),
  numberedDefault: v.fallback(v.pipe(v.string(), v.parseJson(), v.boolean()), false),
});

export async function getSettings(database: Database): Promise<Settings> {
  const rows = await database.queryRows<{ name: string; value: string }>('SELECT name, value FROM settings');
  return v.parse(storedSettingsSchema, Object.fromEntries(rows.map(({ name, value }) => [name, value])));
}

export async function updateSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  for (const [name, value] of Object.entries(changes)) {
    await database.runStatement('INSERT OR REPLACE INTO settings (name, value) VALUES ($name, $value)', {
      $name: name,
      $value: JSON.stringify(value),
    });
  }
}

export function resetSetting(database: Database, name: keyof Settings): Promise<void> {
  return database.runStatement('DELETE FROM settings WHERE name = $name', { $name: name });
}
