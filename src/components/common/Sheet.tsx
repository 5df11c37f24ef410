import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  title: string;
  /** Called after the closing animation; the parent then unmounts the sheet. */
  onClosed: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Dismiss"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
    />
  );
}

export function Sheet({ title, onClosed, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);

  function closeSheet() {
    sheetRef.current?.close();
  }

  // The system's Back action closes the sheet instead of the screen.
  usePreventRemove(true, closeSheet);

  return (
    <BottomSheet
      ref={sheetRef}
      // The default makes the whole sheet one accessibility element, which hides its controls on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      // Drags on the content belong to its controls, such as the colour picker.
      enableContentPanningGesture={false}
      topInset={insets.top + spacing.xxl}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onClose={onClosed}
    >
      {/* By default this view would consume the first tap in a child dialog to dismiss the keyboard. */}
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" style={styles.scrollView}>
        <View style={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" accessibilityLabel="Close" onPress={closeSheet} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colours) => ({
  backdrop: { backgroundColor: colours.backdrop },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colours.background,
  },
  handle: { width: 40, height: 5, backgroundColor: colours.border },
  // On Android, a tap on a view without a background reaches the backdrop's gesture and closes the sheet.
  scrollView: { backgroundColor: colours.background },
  content: {
    alignSelf: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.screen,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));
