import { isEqual } from 'es-toolkit';
import { useState } from 'react';

import type { Colouring } from '../../hooks/colouring/useColouring';
import { useServices } from '../../hooks/useRuntime';
import { CUSTOM_PALETTE_NAME, getActivePalette, SUGGESTED_PALETTE_NAME } from '../../logic/drawing/palettes';
import type { Drawing } from '../../types/drawing';
import type { HexColour, Palette } from '../../types/palette';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { SegmentedControl } from '../common/SegmentedControl';
import { Sheet } from '../common/Sheet';

import { ColourPicker } from './ColourPicker';
import { PaletteList } from './PaletteList';
import { PaletteNameDialog } from './PaletteNameDialog';
import { SwatchRow } from './SwatchRow';

const SUGGESTION_ORIGINS = { checkin: 'Mixed from how you felt.', photo: 'Picked from your photo.' };

interface Props {
  drawing: Drawing;
  colouring: Colouring;
  onClosed: () => void;
}

export function PaletteSheet({ drawing, colouring, onClosed }: Props) {
  const services = useServices();
  const [unnamedPalette, setUnnamedPalette] = useState<Palette | null>(null);
  const { colours, swatchIndex, setCustomColours } = colouring;
  const { isSuggested } = getActivePalette(drawing);

  function selectCustomPalette() {
    setCustomColours(drawing.progress.customPalette?.colours ?? colours);
  }

  function replaceSelectedSwatch(pickedColour: HexColour) {
    setCustomColours(colours.map((colour, index) => (index === swatchIndex ? pickedColour : colour)));
  }

  function startSavingPalette() {
    setUnnamedPalette({ id: services.createId(), name: '', colours, isSuggested: false });
  }

  return (
    <Sheet title="Palette" onClosed={onClosed}>
      <SegmentedControl
        segments={[
          { label: SUGGESTED_PALETTE_NAME, isSelected: isSuggested, onSelect: colouring.selectSuggestedPalette },
          { label: CUSTOM_PALETTE_NAME, isSelected: !isSuggested, onSelect: selectCustomPalette },
        ]}
      />
      <SwatchRow
        colours={colours}
        selectedIndex={swatchIndex}
        isNumbered={colouring.isNumbered}
        onSelect={colouring.selectSwatch}
      />
      {isSuggested ? (
        <AppText variant="caption" colour="textMuted" isCentred>
          {SUGGESTION_ORIGINS[drawing.source]} Changing palette never changes what you have coloured.
        </AppText>
      ) : (
        <>
          <ColourPicker colour={colours[swatchIndex]} onChange={replaceSelectedSwatch} />
          <Button label="Save as a palette" onPress={startSavingPalette} />
        </>
      )}
      <PaletteList
        isSelected={(palette) => !isSuggested && isEqual(palette.colours, colours)}
        onSelect={(palette) => setCustomColours(palette.colours)}
      />
      {unnamedPalette && (
        <PaletteNameDialog title="Name this palette" palette={unnamedPalette} onClose={() => setUnnamedPalette(null)} />
      )}
    </Sheet>
  );
}
