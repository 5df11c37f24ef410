import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '../useRuntime';

type PickOutcome = 'picked' | 'cancelled' | 'permission_denied';

/** Asks for permission, opens the picker and makes the chosen photo the pending one. */
export function usePhotoPicker() {
  const { services, pendingInputs } = useRuntime();

  async function pickPhoto(): Promise<PickOutcome> {
    if (!(await services.photoLibrary.requestPermission())) {
      return 'permission_denied';
    }
    const photo = await services.photoLibrary.pickPhoto();
    if (photo === null) {
      return 'cancelled';
    }
    pendingInputs.setState({ photo });
    return 'picked';
  }

  return useMutation({ mutationFn: pickPhoto });
}
