export interface Settings {
  /** The id of a built-in or saved palette; null selects each drawing's suggested palette. */
  defaultPaletteId: string | null;
  numberedDefault: boolean;
}
