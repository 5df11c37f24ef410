import { useState } from 'react';
import { View } from 'react-native';

import { FEELING_KIND_LABELS, FEELINGS } from '../../data/feelings';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { createThemedStyles } from '../../hooks/useTheme';
import { MAX_NOTE_LENGTH, toggleFeeling, type CheckInDraft } from '../../logic/check-in/draft';
import { feelingKindColours, radii, spacing } from '../../theme/tokens';
import { FEELING_KINDS, type FeelingId } from '../../types/checkIn';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { ScreenBody, ScreenFooter } from '../common/ScreenSections';
import { StepPrompt } from '../common/StepPrompt';
import { TextField } from '../common/TextField';
import { FeelingFace } from '../illustrations/FeelingFace';

const LIMIT_MESSAGE = 'Three is plenty for one picture. Tap one you chose to make room.';

interface Props extends Pick<CheckInDraft, 'feelings' | 'note'> {
  onChange: (changes: Partial<CheckInDraft>) => void;
}

export function FeelingStep({ feelings, note, onChange }: Props) {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const [isLimitExceeded, setIsLimitExceeded] = useState(false);
  useAnnouncement(isLimitExceeded ? LIMIT_MESSAGE : null);

  function handleToggle(feeling: FeelingId) {
    const toggledFeelings = toggleFeeling(feelings, feeling);
    setIsLimitExceeded(toggledFeelings === feelings);
    onChange({ feelings: toggledFeelings });
  }

  return (
    <>
      <ScreenBody>
        <StepPrompt text="How do you" accentText="feel?" subtitle="Choose up to three." />
        <View style={[styles.kinds, isNarrow && styles.narrowKinds]}>
          {FEELING_KINDS.map((kind) => (
            <View key={kind} style={!isNarrow && styles.kindRow}>
              <View style={isNarrow ? styles.narrowKindLabel : styles.kindLabel}>
                <FeelingFace kind={kind} size={isNarrow ? 26 : 40} />
                <AppText role="heading" variant="compact" colour="textMuted">
                  {FEELING_KIND_LABELS[kind]}
                </AppText>
              </View>
              <View style={[styles.chips, !isNarrow && styles.chipsBesideLabel]}>
                {FEELINGS.filter((feeling) => feeling.kind === kind).map(({ id, label }) => (
                  <Chip
                    key={id}
                    label={label}
                    isSelected={feelings.includes(id)}
                    selectedColour={feelingKindColours[kind]}
                    onPress={() => handleToggle(id)}
                    style={styles.chip}
                  />
                ))}
              </View>
            </View>
          ))}
        </View>
      </ScreenBody>
      <ScreenFooter>
        {isLimitExceeded && (
          <View style={styles.limitNotice}>
            <AppText variant="caption" isCentred>
              {LIMIT_MESSAGE}
            </AppText>
          </View>
        )}
        <TextField
          accessibilityLabel="Note, optional"
          placeholder="Add a note (optional)"
          icon="create-outline"
          multiline
          maxLength={MAX_NOTE_LENGTH}
          value={note}
          onChange={(text) => onChange({ note: text })}
        />
      </ScreenFooter>
    </>
  );
}

const useStyles = createThemedStyles((colours) => ({
  kinds: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  // Leaves part of the fourth row visible on the smallest phones, which shows that the list scrolls.
  narrowKinds: { gap: spacing.sm },
  kindRow: { flexDirection: 'row', alignItems: 'flex-start', marginLeft: -spacing.sm },
  kindLabel: { alignItems: 'center', width: 58, paddingTop: spacing.xxs, marginBottom: -spacing.xxs },
  narrowKindLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xs },
  chipsBesideLabel: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  chip: { flexGrow: 1 },
  limitNotice: { padding: spacing.sm, borderRadius: radii.iconButton, backgroundColor: colours.surfaceTint },
}));
