import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';

import { AppText } from './AppText';

interface Props {
  children: string;
}

export function SectionTitle({ children }: Props) {
  return (
    <AppText role="heading" variant="label" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm, marginBottom: -spacing.xs },
});
