import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';
import { Mascot, type MascotPose } from '../illustrations/Mascot';

import { Card } from './Card';
import { MessageText, type MessageTextProps } from './MessageText';

interface Props extends MessageTextProps {
  mascotPose?: MascotPose;
  onDismiss: () => void;
  children: ReactNode;
}

export function Dialog({ title, message, mascotPose, onDismiss, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
          <Card
            onAccessibilityEscape={onDismiss}
            style={[styles.panel, { marginTop: insets.top, marginBottom: insets.bottom }]}
          >
            <View style={styles.summary}>
              {mascotPose && <Mascot pose={mascotPose} size={112} />}
              <MessageText title={title} message={message} />
            </View>
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colours) => ({
  backdrop: { flex: 1, backgroundColor: colours.backdrop },
  scrollContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.screen },
  panel: { width: '100%', maxWidth: 340, padding: spacing.xl, borderRadius: radii.sheet },
  summary: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
}));
