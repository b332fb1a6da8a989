import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

interface Submission<Input> {
  /** Does nothing while an earlier call is pending. */
  submit: (input: Input) => void;
  isPending: boolean;
  error: Error | null;
}

/** Wraps a form's action, which must not run twice at once. */
export function useSubmission<Input = void>(
  action: (input: Input) => Promise<unknown>,
  onError?: (error: Error) => void,
): Submission<Input> {
  // `isPending` changes only on the next render, which is too late for a double press.
  const isRunningRef = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: action,
    onError,
    onSettled: () => {
      isRunningRef.current = false;
    },
  });
  const submit = useCallback(
    (input: Input) => {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      mutate(input);
    },
    [mutate],
  );
  return { submit, isPending, error };
}
