import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ROUTES } from '../../hooks/navigation';
import { useDeleteAllData } from '../../hooks/queries/settingsQueries';
import { DELETE_CONFIRMATION_WORD, isDeleteConfirmed } from '../../logic/journal/deleteConfirmation';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Icon } from '../common/Icon';
import { TextField } from '../common/TextField';
import { Touchable } from '../common/Touchable';

const INSTRUCTION = `Type “${DELETE_CONFIRMATION_WORD}” to confirm`;

function DeleteAllDataDialog({ onClose }: { onClose: () => void }) {
  const [typedText, setTypedText] = useState('');
  const deletion = useDeleteAllData();

  function returnHome() {
    onClose();
    router.dismissTo(ROUTES.home);
  }

  return (
    <ConfirmDialog
      title="Delete everything?"
      message="Every piece, check-in, palette and setting will be gone for good."
      cancelLabel="Keep my journal"
      confirmLabel="Delete everything"
      isConfirmDisabled={!isDeleteConfirmed(typedText)}
      isBusy={deletion.isPending}
      errorMessage={deletion.isError ? "Couldn't finish deleting. Please try again." : null}
      onCancel={onClose}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: returnHome })}
    >
      <AppText aria-hidden variant="chip" isCentred>
        {INSTRUCTION}
      </AppText>
      <TextField
        accessibilityLabel={INSTRUCTION}
        autoCapitalize="none"
        autoCorrect={false}
        value={typedText}
        onChange={setTypedText}
      />
    </ConfirmDialog>
  );
}

export function DeleteAllDataButton() {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Touchable aria-label="Delete all data" onPress={() => setIsDialogOpen(true)}>
        <Card style={styles.card}>
          <Icon name="trash-outline" colour="danger" />
          <AppText variant="label" colour="danger" style={styles.label}>
            Delete all data
          </AppText>
        </Card>
      </Touchable>
      {isDialogOpen && <DeleteAllDataDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
