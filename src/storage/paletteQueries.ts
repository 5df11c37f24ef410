import type { Database } from '../services/database';
import type { Palette } from '../types/palette';

import { getSettings, resetSetting } from './settingsQueries';
import { coloursSchema, parseJson, parseUndamagedRows, stringifyJson } from './validation';

interface PaletteRow {
  id: string;
  name: string;
  colours: string;
  is_suggested: number;
}

export async function listPalettes(database: Database): Promise<Palette[]> {
  const rows = await database.queryRows<PaletteRow>(
    'SELECT id, name, colours, is_suggested FROM palettes ORDER BY creation_sequence DESC',
  );
  return parseUndamagedRows(rows, parsePaletteRow);
}

export function savePalette(database: Database, palette: Palette): Promise<void> {
  return database.runStatement(
    `INSERT INTO palettes (id, name, colours, is_suggested) VALUES ($id, $name, $colours, $isSuggested)
     ON CONFLICT (id) DO UPDATE SET name = $name, colours = $colours, is_suggested = $isSuggested`,
    {
      $id: palette.id,
      $name: palette.name,
      $colours: stringifyJson(coloursSchema, palette.colours),
      $isSuggested: Number(palette.isSuggested),
    },
  );
}

export async function deletePalette(database: Database, paletteId: string): Promise<void> {
  await database.runStatement('DELETE FROM palettes WHERE id = $id', { $id: paletteId });
  const { defaultPaletteId } = await getSettings(database);
  if (defaultPaletteId === paletteId) {
    await resetSetting(database, 'defaultPaletteId');
  }
}

function parsePaletteRow(row: PaletteRow): Palette {
  return {
    id: row.id,
    name: row.name,
    colours: parseJson(coloursSchema, row.colours),
    isSuggested: Boolean(row.is_suggested),
  };
}
