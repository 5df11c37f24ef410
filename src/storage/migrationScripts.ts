const CREATE_FORMAT_1 = `
  CREATE TABLE check_ins (
    id TEXT PRIMARY KEY,
    created_at TEXT NOT NULL CHECK (datetime(created_at) IS NOT NULL),
    local_date TEXT NOT NULL CHECK (local_date IS date(local_date)),
    feelings TEXT NOT NULL,
    note TEXT,
    body_areas TEXT NOT NULL,
    need TEXT NOT NULL
  ) STRICT;
  CREATE INDEX check_ins_by_date ON check_ins (local_date, created_at);

  CREATE TABLE drawings (
    id TEXT PRIMARY KEY,
    source TEXT NOT NULL CHECK (source IN ('checkin', 'photo')),
    check_in_id TEXT UNIQUE REFERENCES check_ins (id),
    created_at TEXT NOT NULL CHECK (datetime(created_at) IS NOT NULL),
    local_date TEXT NOT NULL CHECK (local_date IS date(local_date)),
    seed INTEGER NOT NULL,
    sentence TEXT,
    regions_svg_path TEXT NOT NULL,
    thumbnail_path TEXT NOT NULL,
    region_count INTEGER NOT NULL,
    suggested_palette TEXT NOT NULL,
    custom_palette TEXT,
    palette_id TEXT NOT NULL,
    numbered_mode INTEGER NOT NULL,
    finished_at TEXT,
    status TEXT GENERATED ALWAYS AS (iif(finished_at IS NULL, 'in_progress', 'finished')) STORED,
    save_sequence INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX drawings_by_date ON drawings (local_date, created_at, id);
  CREATE INDEX drawings_by_save_sequence ON drawings (status, save_sequence);

  -- history is the last column, so that reading fills does not load its overflow pages.
  CREATE TABLE fill_states (
    drawing_id TEXT PRIMARY KEY REFERENCES drawings (id) ON DELETE CASCADE,
    fills TEXT NOT NULL,
    cursor INTEGER NOT NULL,
    history TEXT NOT NULL
  ) STRICT;

  CREATE TABLE palettes (
    creation_sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    colours TEXT NOT NULL,
    is_suggested INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT;
`;

/** The script at index N upgrades storage format N to N + 1. Append only: a released script must never change. */
export const MIGRATION_SCRIPTS: readonly string[] = [CREATE_FORMAT_1];
