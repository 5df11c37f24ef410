import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BODY_AREA_LABELS } from '../../data/bodyAreas';
import { getFeeling } from '../../data/feelings';
import { NEED_LABELS } from '../../data/needs';
import { spacing } from '../../theme/tokens';
import type { CheckIn } from '../../types/checkIn';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { FeelingFace } from '../illustrations/FeelingFace';

function AnswerRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View accessible style={styles.answerRow}>
      <AppText variant="caption" colour="textMuted" style={styles.answerLabel}>
        {label}
      </AppText>
      <View style={styles.flexible}>{children}</View>
    </View>
  );
}

interface Props {
  /** Null for a drawing made from a photo. */
  checkIn: CheckIn | null;
}

export function OriginCard({ checkIn }: Props) {
  if (checkIn === null) {
    return (
      <Card style={styles.photoCard}>
        <IconTile icon="image-outline" />
        <View style={styles.flexible}>
          <AppText variant="label">From a photo</AppText>
          <AppText variant="caption" colour="textMuted">
            Only its outlines were kept.
          </AppText>
        </View>
      </Card>
    );
  }

  return (
    <Card style={styles.checkInCard}>
      <AnswerRow label="Feeling">
        <View style={styles.feelings}>
          {checkIn.feelings.map(getFeeling).map(({ id, kind, label }) => (
            <View key={id} style={styles.feeling}>
              <FeelingFace kind={kind} size={24} />
              <AppText>{label}</AppText>
            </View>
          ))}
        </View>
      </AnswerRow>
      <AnswerRow label="Body">
        <AppText>{capitalize(checkIn.bodyAreas.map((bodyArea) => BODY_AREA_LABELS[bodyArea]).join(', '))}</AppText>
      </AnswerRow>
      <AnswerRow label="Need">
        <AppText>{NEED_LABELS[checkIn.need]}</AppText>
      </AnswerRow>
      {checkIn.note !== null && (
        <AnswerRow label="Note">
          <AppText>{checkIn.note}</AppText>
        </AnswerRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  photoCard: { flexDirection: 'row', alignItems: 'center' },
  checkInCard: { gap: spacing.sm },
  answerRow: { flexDirection: 'row', gap: spacing.md },
  answerLabel: { minWidth: 56, paddingTop: spacing.xxs },
  flexible: { flex: 1 },
  feelings: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  feeling: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
