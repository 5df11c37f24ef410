import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Mascot } from '../illustrations/Mascot';

export function PrivacyCard() {
  return (
    <Card isTinted style={styles.card}>
      <Mascot pose="resting" size={64} />
      <View style={styles.text}>
        <AppText variant="label">Everything stays on this phone</AppText>
        <AppText variant="caption" colour="textMuted">
          No account, no tracking, no backup. Your journal is never sent anywhere, so it does not move to a new phone.
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: spacing.xxs },
});
