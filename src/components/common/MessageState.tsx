import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';
import { Mascot, type MascotPose } from '../illustrations/Mascot';

import { Button } from './Button';
import { MessageText, type MessageTextProps } from './MessageText';
import { ScreenBody } from './ScreenSections';

interface Props extends MessageTextProps {
  mascotPose: MascotPose;
  /** The buttons beneath the message. */
  children: ReactNode;
}

/** Fills a screen that has no content to show: an empty list, a refusal or an error. */
export function MessageState({ mascotPose, title, message, children }: Props) {
  const styles = useStyles();
  useAnnouncement(title);

  return (
    <ScreenBody isCentred>
      <View style={styles.content}>
        <View style={styles.disc}>
          <Mascot pose={mascotPose} size={136} />
        </View>
        <MessageText title={title} message={message} />
        <View style={styles.actions}>{children}</View>
      </View>
    </ScreenBody>
  );
}

export function ReadErrorState({ title, onRetry }: { title: string; onRetry: () => void }) {
  return (
    <MessageState mascotPose="puzzled" title={title} message="Nothing has been deleted.">
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </MessageState>
  );
}

const useStyles = createThemedStyles((colours) => ({
  content: { alignSelf: 'center', gap: spacing.sm, width: '100%', maxWidth: 310, paddingBottom: spacing.xl },
  disc: {
    alignSelf: 'center',
    marginBottom: spacing.md,
    padding: spacing.screen,
    borderRadius: radii.pill,
    backgroundColor: colours.surfaceTint,
  },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
}));
