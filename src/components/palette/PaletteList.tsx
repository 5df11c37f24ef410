import { useState } from 'react';

import { BUILT_IN_PALETTES } from '../../data/builtInPalettes';
import { useSavedPalettes } from '../../hooks/queries/settingsQueries';
import type { Palette } from '../../types/palette';
import { ErrorBanner } from '../common/ErrorBanner';
import { SectionTitle } from '../common/SectionTitle';

import { EditPaletteDialog } from './EditPaletteDialog';
import { PaletteCard } from './PaletteCard';

interface Props {
  isSelected: (palette: Palette) => boolean;
  onSelect: (palette: Palette) => void;
}

/** The saved palettes, which can be renamed and deleted, followed by the built-in ones. */
export function PaletteList({ isSelected, onSelect }: Props) {
  const { data: savedPalettes = [], isError, refetch } = useSavedPalettes();
  const [editedPalette, setEditedPalette] = useState<Palette | null>(null);

  function renderCard(palette: Palette, onEdit?: () => void) {
    return (
      <PaletteCard
        key={palette.id}
        palette={palette}
        isSelected={isSelected(palette)}
        onSelect={() => onSelect(palette)}
        onEdit={onEdit}
      />
    );
  }

  return (
    <>
      {isError && <ErrorBanner message="Couldn't read your saved palettes" onRetry={() => void refetch()} />}
      {savedPalettes.length > 0 && <SectionTitle>Your palettes</SectionTitle>}
      {savedPalettes.map((palette) => renderCard(palette, () => setEditedPalette(palette)))}
      <SectionTitle>Ready-made</SectionTitle>
      {BUILT_IN_PALETTES.map((palette) => renderCard(palette))}
      {editedPalette && <EditPaletteDialog palette={editedPalette} onClose={() => setEditedPalette(null)} />}
    </>
  );
}
