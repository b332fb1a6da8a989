import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useConfirm } from './confirm';

/** Asks before a screen with unsaved input closes. Call the returned function after a save. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const askConfirmation = useConfirm();
  const [isEnabled, setIsEnabled] = useState(true);
  const disablePrevention = usePreventRemove(isDirty && isEnabled, ({ repeat }) =>
    askConfirmation({
      title: 'Discard your changes?',
      message: "What you've entered here hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      onConfirm: () => {
        setIsEnabled(false);
        repeat();
      },
    }),
  );
  return () => {
    setIsEnabled(false);
    disablePrevention();
  };
}
