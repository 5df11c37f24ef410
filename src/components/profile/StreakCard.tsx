import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';

interface Props {
  label: string;
  icon: IconName;
  dayCount: number;
}

export function StreakCard({ label, icon, dayCount }: Props) {
  const duration = `${dayCount} ${dayCount === 1 ? 'day' : 'days'}`;
  return (
    <Card accessible role="summary" aria-label={`${label}, ${duration}`} isTinted style={styles.card}>
      <AppText variant="caption" colour="textMuted">
        {label}
      </AppText>
      <View style={styles.value}>
        <Icon name={icon} size={20} colour="accent" />
        <AppText variant="heading">{duration}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.md },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
