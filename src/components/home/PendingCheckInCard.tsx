import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFeeling } from '../../data/feelings';
import { NEED_LABELS } from '../../data/needs';
import { ROUTES } from '../../hooks/navigation';
import { useDiscardCheckIn } from '../../hooks/queries/journalQueries';
import { formatShortDate } from '../../logic/journal/dates';
import { spacing } from '../../theme/tokens';
import type { CheckIn, LocalDate } from '../../types/checkIn';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { TextButton } from '../common/TextButton';
import { WrappingRow } from '../common/WrappingRow';
import { FeelingFace } from '../illustrations/FeelingFace';

interface Props {
  checkIn: CheckIn;
  today: LocalDate;
}

export function PendingCheckInCard({ checkIn, today }: Props) {
  const discard = useDiscardCheckIn();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const firstFeeling = getFeeling(checkIn.feelings[0]);

  return (
    <Card>
      <View style={styles.summary}>
        <FeelingFace kind={firstFeeling.kind} size={44} />
        <View style={styles.text}>
          <AppText role="heading" variant="label">
            Waiting for its picture
          </AppText>
          <AppText variant="caption" colour="textMuted">
            {formatShortDate(checkIn.localDate, today)} · {firstFeeling.label} · {NEED_LABELS[checkIn.need]}
          </AppText>
        </View>
      </View>
      <WrappingRow>
        <Button label="Finish it" variant="secondary" isCompact onPress={() => router.navigate(ROUTES.generating)} />
        <TextButton label="Discard" isDestructive onPress={() => setIsDialogOpen(true)} />
      </WrappingRow>
      {isDialogOpen && (
        <ConfirmDialog
          title="Discard this check-in?"
          message="Your answers will be gone for good. Your streak may change."
          cancelLabel="Keep it"
          confirmLabel="Discard it"
          isBusy={discard.isPending}
          errorMessage={discard.isError ? "Couldn't discard this check-in. Please try again." : null}
          onCancel={() => setIsDialogOpen(false)}
          onConfirm={() => discard.mutate(checkIn.id)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
