import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useLoadedDrawing } from '../../hooks/queries/drawingQueries';
import { DamagedDrawingError } from '../../types/errors';
import type { LoadedDrawing } from '../../workflows/loadDrawing';
import { Button } from '../common/Button';
import { MessageState, ReadErrorState } from '../common/MessageState';
import { NotFoundState } from '../common/NotFoundState';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenSections';
import { TextButton } from '../common/TextButton';

import { DeleteDrawingDialog } from './DeleteDrawingDialog';

interface Props {
  /** Shown beneath the header while the drawing loads. */
  placeholder: ReactNode;
  children: (loadedDrawing: LoadedDrawing) => ReactNode;
}

/** Loads the drawing named by the route's `drawingId`, and renders the screen of every other outcome. */
export function DrawingLoader({ placeholder, children }: Props) {
  const { drawingId } = useLocalSearchParams<{ drawingId: string }>();
  const { loadedDrawing, error, refetch } = useLoadedDrawing(drawingId);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  if (loadedDrawing) {
    return children(loadedDrawing);
  }

  function renderFallback() {
    if (error instanceof DamagedDrawingError) {
      return (
        <MessageState
          mascotPose="puzzled"
          title="This piece won't open"
          message="Its file is missing or damaged. Tinge has left it exactly as it was."
        >
          <Button label="Retry" icon="refresh" onPress={() => void refetch()} />
          <TextButton label="Delete this piece" isDestructive onPress={() => setIsDeleteDialogOpen(true)} />
        </MessageState>
      );
    }
    if (error) {
      return <ReadErrorState title="Couldn't open this piece" onRetry={() => void refetch()} />;
    }
    return loadedDrawing === null ? <NotFoundState title="This piece isn't here" /> : placeholder;
  }

  return (
    <Screen>
      <ScreenHeader />
      {renderFallback()}
      {isDeleteDialogOpen && <DeleteDrawingDialog drawingId={drawingId} onClose={() => setIsDeleteDialogOpen(false)} />}
    </Screen>
  );
}
