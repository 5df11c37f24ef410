import { navigateBack } from '../../hooks/navigation';
import { useDeleteDrawing } from '../../hooks/queries/journalQueries';
import { ConfirmDialog } from '../common/ConfirmDialog';

interface Props {
  drawingId: string;
  isFromPhoto?: boolean;
  onClose: () => void;
}

/** Leaves the current screen once the drawing is deleted. */
export function DeleteDrawingDialog({ drawingId, isFromPhoto = false, onClose }: Props) {
  const deletion = useDeleteDrawing(drawingId);

  function leaveScreen() {
    onClose();
    navigateBack();
  }

  return (
    <ConfirmDialog
      title="Let this piece go?"
      message={
        isFromPhoto
          ? 'The picture will be gone for good. Your photo stays in your library.'
          : 'The picture and its check-in will be gone for good. Your streak may change.'
      }
      cancelLabel="Keep it"
      confirmLabel="Let it go"
      isBusy={deletion.isPending}
      errorMessage={deletion.isError ? "Couldn't delete this piece. Please try again." : null}
      onCancel={onClose}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: leaveScreen })}
    />
  );
}
