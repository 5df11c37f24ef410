import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';

import { AppText } from './AppText';

interface Props {
  text: string;
  /** The closing words, shown in the accent colour. */
  accentText: string;
  subtitle?: string;
  isCentred?: boolean;
}

export function Headline({ text, accentText, subtitle, isCentred = true }: Props) {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="title" isCentred={isCentred}>
        {text}{' '}
        <AppText variant="title" colour="accent" isCentred={isCentred}>
          {accentText}
        </AppText>
      </AppText>
      {subtitle !== undefined && (
        <AppText colour="textMuted" isCentred={isCentred}>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xxs },
});
