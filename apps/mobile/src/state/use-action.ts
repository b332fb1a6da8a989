import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { toast } from 'sonner-native';
import { getErrorMessage } from '../services/service-errors';

export function showErrorToast(error: unknown): void {
  toast.error(getErrorMessage(error));
}

/** Wraps an asynchronous user action: it tracks `isPending`, and shows a failure as a toast. */
export function useAction<Input = void, Result = unknown>(
  action: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  return useMutation<Result, Error, Input>({ mutationFn: action, onError: showErrorToast });
}
