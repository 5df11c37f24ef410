import { View } from 'react-native';

import { NEED_PREVIEWS } from '../../data/needPreviews';
import { NEED_LABELS } from '../../data/needs';
import { createThemedStyles } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { NEEDS, type Need } from '../../types/checkIn';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ScreenBody } from '../common/ScreenSections';
import { Selectable } from '../common/Selectable';
import { StepPrompt } from '../common/StepPrompt';
import { WrappingRow } from '../common/WrappingRow';
import { ThumbnailSvg } from '../illustrations/ThumbnailSvg';

interface Props {
  selectedNeed: Need | null;
  onChange: (need: Need) => void;
}

export function NeedStep({ selectedNeed, onChange }: Props) {
  const styles = useStyles();
  return (
    <ScreenBody>
      <StepPrompt text="What do you" accentText="need?" subtitle="Choose one." />
      <View role="radiogroup" style={styles.grid}>
        <WrappingRow>
          {NEEDS.map((need) => {
            const isSelected = need === selectedNeed;
            const { thumbnail, fills } = NEED_PREVIEWS[need];
            return (
              <Selectable
                key={need}
                role="radio"
                aria-label={NEED_LABELS[need]}
                isSelected={isSelected}
                onPress={() => onChange(need)}
              >
                <Card isSelected={isSelected} style={styles.card}>
                  <View style={styles.previewArea}>
                    <View style={styles.preview}>
                      <ThumbnailSvg thumbnail={thumbnail} fills={isSelected ? fills : undefined} />
                    </View>
                  </View>
                  <View style={styles.caption}>
                    <AppText variant="label">{NEED_LABELS[need]}</AppText>
                    <View style={!isSelected && styles.hidden}>
                      <Icon name="checkmark-circle" size={20} colour="accent" />
                    </View>
                  </View>
                </Card>
              </Selectable>
            );
          })}
        </WrappingRow>
      </View>
    </ScreenBody>
  );
}

const useStyles = createThemedStyles((colours) => ({
  grid: { flexGrow: 1, justifyContent: 'center' },
  card: { gap: 0, padding: 0 },
  previewArea: { aspectRatio: 1.35, borderBottomWidth: sizes.thinBorderWidth, borderColor: colours.border },
  preview: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderTopLeftRadius: radii.card - sizes.borderWidth,
    borderTopRightRadius: radii.card - sizes.borderWidth,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.sm,
    paddingLeft: spacing.md,
  },
  hidden: { opacity: 0 },
}));
