import { StyleSheet, View, type ViewProps } from 'react-native';

import { pageColours, radii, sizes } from '../../theme/tokens';

/** A square with the page's rounded outline, as wide as its container. */
export function PageFrame({ children, style, ...viewProps }: ViewProps) {
  return (
    <View style={[styles.frame, style]} {...viewProps}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: radii.page, backgroundColor: pageColours.outlineColour },
  content: {
    position: 'absolute',
    inset: sizes.borderWidth,
    overflow: 'hidden',
    borderRadius: radii.page - sizes.borderWidth,
    backgroundColor: pageColours.canvasBackground,
  },
});
