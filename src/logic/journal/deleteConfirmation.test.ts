import { isDeleteConfirmed } from './deleteConfirmation';

it.each(['delete', 'DELETE', ' Delete ', 'de lete'])('accepts %j', (typedText) => {
  expect(isDeleteConfirmed(typedText)).toBe(true);
});

it.each(['', 'delet', 'delete all'])('refuses %j', (typedText) => {
  expect(isDeleteConfirmed(typedText)).toBe(false);
});
