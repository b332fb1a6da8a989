import { usePathname } from 'expo-router';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to `danger`. */
  confirmVariant?: 'danger' | 'primary';
  cancelLabel?: string;
  onConfirm: () => void;
}

const ConfirmContext = createContext<((confirmation: Confirmation) => void) | null>(null);

/** Returns the function that asks before a destructive action. */
export function useConfirm(): (confirmation: Confirmation) => void {
  const askConfirmation = use(ConfirmContext);
  if (!askConfirmation) throw new Error('useConfirm requires a ConfirmProvider ancestor');
  return askConfirmation;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const pathname = usePathname();

  // The browser's Back button can close the screen that asked.
  useEffect(() => () => setConfirmation(null), [pathname]);

  function closeSheet(): void {
    setConfirmation(null);
  }

  function handleConfirm(): void {
    closeSheet();
    confirmation?.onConfirm();
  }

  return (
    <ConfirmContext value={setConfirmation}>
      {children}
      {confirmation && (
        <Sheet
          title={confirmation.title}
          onClose={closeSheet}
          footer={
            <>
              <Button
                variant={confirmation.confirmVariant ?? 'danger'}
                label={confirmation.confirmLabel}
                onPress={handleConfirm}
              />
              <Button
                variant="plain"
                label={confirmation.cancelLabel ?? 'Cancel'}
                onPress={closeSheet}
              />
            </>
          }
        >
          <Text color="muted">{confirmation.message}</Text>
        </Sheet>
      )}
    </ConfirmContext>
  );
}
