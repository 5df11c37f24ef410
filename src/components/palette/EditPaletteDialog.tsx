import { useState } from 'react';

import { useDeletePalette } from '../../hooks/queries/settingsQueries';
import type { Palette } from '../../types/palette';
import { AppText } from '../common/AppText';
import { ErrorBanner } from '../common/ErrorBanner';
import { TextButton } from '../common/TextButton';

import { PaletteNameDialog } from './PaletteNameDialog';

interface Props {
  palette: Palette;
  onClose: () => void;
}

export function EditPaletteDialog({ palette, onClose }: Props) {
  const deletion = useDeletePalette();
  // Confirmed in place: iOS cannot present a second modal while it dismisses the first.
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <PaletteNameDialog title="Edit this palette" palette={palette} onClose={onClose}>
      {deletion.isError && <ErrorBanner message="Couldn't delete this palette. Please try again." />}
      {isConfirmingDeletion ? (
        <>
          <AppText role="alert" variant="caption" colour="textMuted" isCentred>
            Delete this palette for good? Pictures that use it keep their colours.
          </AppText>
          <TextButton
            label="Yes, delete it"
            isDestructive
            onPress={() => deletion.mutate(palette.id, { onSuccess: onClose })}
          />
        </>
      ) : (
        <TextButton label="Delete palette" isDestructive onPress={() => setIsConfirmingDeletion(true)} />
      )}
    </PaletteNameDialog>
  );
}
