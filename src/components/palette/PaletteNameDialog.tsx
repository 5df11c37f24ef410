import { useState, type ReactNode } from 'react';

import { useSavePalette } from '../../hooks/queries/settingsQueries';
import { MAX_PALETTE_NAME_LENGTH } from '../../logic/drawing/palettes';
import { getSaveErrorMessage } from '../../logic/saveFailure';
import type { Palette } from '../../types/palette';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { ErrorBanner } from '../common/ErrorBanner';
import { TextField } from '../common/TextField';
import { WrappingRow } from '../common/WrappingRow';

import { PaletteStrip } from './PaletteStrip';

interface Props {
  title: string;
  palette: Palette;
  onClose: () => void;
  /** Further actions, beneath Cancel and Save. */
  children?: ReactNode;
}

/** Saves `palette` under the typed name. */
export function PaletteNameDialog({ title, palette, onClose, children }: Props) {
  const [typedName, setTypedName] = useState(palette.name);
  const save = useSavePalette();
  const name = typedName.trim();

  function savePalette() {
    if (name !== '') {
      save.mutate({ ...palette, name }, { onSuccess: onClose });
    }
  }

  return (
    <Dialog title={title} onDismiss={onClose}>
      <PaletteStrip colours={palette.colours} />
      <TextField
        accessibilityLabel="Palette name"
        placeholder="Palette name"
        autoFocus={palette.name === ''}
        maxLength={MAX_PALETTE_NAME_LENGTH}
        value={typedName}
        onChange={setTypedName}
        onSubmitEditing={savePalette}
      />
      {save.isError && <ErrorBanner message={getSaveErrorMessage(save.error)} />}
      <WrappingRow>
        <Button label="Cancel" variant="secondary" onPress={onClose} />
        <Button label="Save" isDisabled={name === ''} onPress={savePalette} />
      </WrappingRow>
      {children}
    </Dialog>
  );
}
