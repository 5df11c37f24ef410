import { View } from 'react-native';

import { useSavedPalettes, useUpdateSettings } from '../../hooks/queries/settingsQueries';
import { createThemedStyles } from '../../hooks/useTheme';
import { findDefaultPalette } from '../../logic/drawing/palettes';
import { getSaveErrorMessage } from '../../logic/saveFailure';
import { spacing } from '../../theme/tokens';
import type { Settings } from '../../types/settings';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ErrorBanner } from '../common/ErrorBanner';
import { Icon } from '../common/Icon';
import { SwitchRow } from '../common/SwitchRow';
import { Touchable } from '../common/Touchable';
import { PaletteStrip } from '../palette/PaletteStrip';

import { SUGGESTED_PALETTE_SAMPLE } from './suggestedPaletteSample';

interface Props {
  settings: Settings;
  onChoosePalette: () => void;
}

export function ColouringDefaultsCard({ settings, onChoosePalette }: Props) {
  const styles = useStyles();
  const { data: savedPalettes = [] } = useSavedPalettes();
  const update = useUpdateSettings();
  const palette = findDefaultPalette(settings, savedPalettes) ?? SUGGESTED_PALETTE_SAMPLE;

  return (
    <Card>
      <Touchable aria-label={`Default palette, ${palette.name}`} onPress={onChoosePalette} style={styles.paletteButton}>
        <View style={styles.paletteRow}>
          <AppText variant="label">Default palette</AppText>
          <View style={styles.paletteValue}>
            <AppText colour="textMuted" style={styles.paletteName}>
              {palette.name}
            </AppText>
            <Icon name="chevron-forward" size={18} />
          </View>
        </View>
        <PaletteStrip colours={palette.colours} />
      </Touchable>
      <View style={styles.divider} />
      <SwitchRow
        label="Start with numbers on"
        description="For new pictures"
        isOn={settings.numberedDefault}
        onChange={(numberedDefault) => update.mutate({ numberedDefault })}
      />
      {update.isError && <ErrorBanner message={getSaveErrorMessage(update.error)} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colours) => ({
  paletteButton: { gap: spacing.sm },
  paletteRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  paletteValue: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  paletteName: { flexShrink: 1 },
  divider: { height: 1, backgroundColor: colours.border },
}));
