import { useUpdateSettings } from '../../hooks/queries/settingsQueries';
import { getSaveErrorMessage } from '../../logic/saveFailure';
import { ErrorBanner } from '../common/ErrorBanner';
import { Sheet } from '../common/Sheet';
import { PaletteCard } from '../palette/PaletteCard';
import { PaletteList } from '../palette/PaletteList';

import { SUGGESTED_PALETTE_SAMPLE } from './suggestedPaletteSample';

interface Props {
  paletteId: string | null;
  onClosed: () => void;
}

export function DefaultPaletteSheet({ paletteId, onClosed }: Props) {
  const update = useUpdateSettings();
  return (
    <Sheet title="Default palette" onClosed={onClosed}>
      {update.isError && <ErrorBanner message={getSaveErrorMessage(update.error)} />}
      <PaletteCard
        palette={SUGGESTED_PALETTE_SAMPLE}
        description="Mixed afresh from how you feel. A photo always keeps its own colours."
        isSelected={paletteId === null}
        onSelect={() => update.mutate({ defaultPaletteId: null })}
      />
      <PaletteList
        isSelected={(palette) => palette.id === paletteId}
        onSelect={(palette) => update.mutate({ defaultPaletteId: palette.id })}
      />
    </Sheet>
  );
}
