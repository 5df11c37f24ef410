export const DELETE_CONFIRMATION_WORD = 'delete';

export function isDeleteConfirmed(typedText: string): boolean {
  return typedText.replace(/\s/g, '').toLowerCase() === DELETE_CONFIRMATION_WORD;
}
