import type { Database } from '../services/database';
import type { FileStorage } from '../services/fileStorage';

/** The two locations of a journal: rows in `database`, line art and thumbnails in `files`. */
export interface StorageBackend {
  database: Database;
  files: FileStorage;
}
