import { useState } from 'react';
import { Image, View } from 'react-native';

import { useDrawingShare } from '../../hooks/useDrawingShare';
import { createThemedStyles } from '../../hooks/useTheme';
import { pageColours, radii, sizes } from '../../theme/tokens';
import { DiskFullError } from '../../types/errors';
import type { LoadedDrawing } from '../../workflows/loadDrawing';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ErrorBanner } from '../common/ErrorBanner';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';

const PREVIEW_WIDTH = 220;

interface Props {
  loadedDrawing: LoadedDrawing;
  onClosed: () => void;
}

function getErrorMessage(error: Error): string {
  return error instanceof DiskFullError
    ? 'Not enough space to share this piece'
    : "Couldn't share this piece. Please try again.";
}

export function ShareSheet({ loadedDrawing, onClosed }: Props) {
  const styles = useStyles();
  const [includesSentence, setIncludesSentence] = useState(true);
  const { preview, isSharing, error, shareImage } = useDrawingShare(loadedDrawing, includesSentence);
  const previewHeight = preview ? (PREVIEW_WIDTH * preview.height) / preview.width : PREVIEW_WIDTH;

  return (
    <Sheet title="Share this piece" onClosed={onClosed}>
      <View accessible role="img" aria-label="Preview of the image to share" style={styles.previewFrame}>
        <View style={{ width: PREVIEW_WIDTH, height: previewHeight }}>
          {preview && <Image aria-hidden source={{ uri: preview.uri }} fadeDuration={0} style={styles.preview} />}
        </View>
      </View>
      {loadedDrawing.drawing.sentence !== null && (
        <Card>
          <SwitchRow
            label="Include sentence"
            description="Your note is never shared."
            isOn={includesSentence}
            onChange={setIncludesSentence}
          />
        </Card>
      )}
      {error && <ErrorBanner message={getErrorMessage(error)} />}
      <Button label="Share" icon="share-outline" isBusy={isSharing} onPress={shareImage} />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colours) => ({
  previewFrame: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: sizes.borderWidth,
    borderColor: colours.border,
    borderRadius: radii.cell,
    backgroundColor: pageColours.canvasBackground,
  },
  preview: { flex: 1 },
}));
