import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/tokens';

import { Headline } from './Headline';

/** Steps share one route, so the screen reader does not announce a new prompt by itself. */
export function StepPrompt(props: ComponentProps<typeof Headline>) {
  useAnnouncement(`${props.text} ${props.accentText}`);
  return (
    <View style={styles.container}>
      <Headline {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -spacing.sm },
});
