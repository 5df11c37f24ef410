import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';

import { useRuntime } from '../useRuntime';

type PickOutcome = 'picked' | 'cancelled' | 'permission_denied';

/** Asks for permission, opens the picker and makes the chosen photo the pending one. */
export function usePhotoPicker() {
  const { services, pendingInputs } = useRuntime();
  const navigation = useNavigation();

  async function pickPhoto(): Promise<PickOutcome> {
    if (!(await services.photoLibrary.requestPermission())) {
      return 'permission_denied';
    }
    const photo = await services.photoLibrary.pickPhoto();
    if (photo === null) {
      return 'cancelled';
    }
    // Copying a large photo takes long enough for the person to leave the screen.
    if (!navigation.isFocused()) {
      await services.imageFiles.deleteImage(photo.uri);
      return 'cancelled';
    }
    pendingInputs.setState({ photo });
    return 'picked';
  }

  return useMutation({ mutationFn: pickPhoto });
}
