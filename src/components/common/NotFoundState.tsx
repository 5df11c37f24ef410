import { router } from 'expo-router';

import { ROUTES } from '../../hooks/navigation';

import { Button } from './Button';
import { MessageState } from './MessageState';

interface Props {
  title: string;
}

export function NotFoundState({ title }: Props) {
  return (
    <MessageState mascotPose="searching" title={title} message="Everything you have kept is in your gallery.">
      <Button label="Go home" onPress={() => router.dismissTo(ROUTES.home)} />
    </MessageState>
  );
}
