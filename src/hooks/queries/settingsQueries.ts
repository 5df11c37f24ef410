import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Palette } from '../../types/palette';
import type { Settings } from '../../types/settings';
import { deleteAllData } from '../../workflows/deleteData';
import { useRuntime } from '../useRuntime';

/** Saved palettes share this prefix with the settings, because deleting a palette can reset the default. */
const SETTINGS_KEY = 'settings';

export function useSettings() {
  const { store } = useRuntime();
  return useQuery({ queryKey: [SETTINGS_KEY], queryFn: () => store.getSettings() });
}

export function useSavedPalettes() {
  const { store } = useRuntime();
  return useQuery({ queryKey: [SETTINGS_KEY, 'palettes'], queryFn: () => store.listPalettes() });
}

function useSettingsMutation<Variables>(mutationFn: (variables: Variables) => Promise<void>) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => queryClient.invalidateQueries({ queryKey: [SETTINGS_KEY] }) });
}

export function useUpdateSettings() {
  const { store } = useRuntime();
  return useSettingsMutation((changes: Partial<Settings>) => store.updateSettings(changes));
}

export function useSavePalette() {
  const { store } = useRuntime();
  return useSettingsMutation((palette: Palette) => store.savePalette(palette));
}

export function useDeletePalette() {
  const { store } = useRuntime();
  return useSettingsMutation((paletteId: string) => store.deletePalette(paletteId));
}

export function useDeleteAllData() {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  return useMutation({ mutationFn: () => deleteAllData(runtime), onSettled: () => queryClient.resetQueries() });
}
