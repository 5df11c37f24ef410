import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const NOT_SAVED = { label: 'Not saved', icon: 'alert-circle', colour: 'danger' } as const;

const STATUS_APPEARANCES = {
  saved: { label: 'Saved', icon: 'checkmark-circle', colour: 'textMuted' },
  saving: { label: 'Saving', icon: 'ellipsis-horizontal-circle', colour: 'textMuted' },
  disk_full: NOT_SAVED,
  write_failed: NOT_SAVED,
} as const;

interface Props {
  drawingId: string;
}

export function SaveStatusLabel({ drawingId }: Props) {
  const saveStatus = useStore(useRuntime().progressStore, ({ entries }) => entries[drawingId]?.saveStatus ?? 'saved');
  const { label, icon, colour } = STATUS_APPEARANCES[saveStatus];

  return (
    <View style={styles.row}>
      <Icon name={icon} size={14} colour={colour} />
      <AppText variant="compact" colour={colour}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
