import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getErrorMessage } from '../services/service-errors';
import { showToast } from '../ui/toast';

export function showErrorToast(error: unknown): void {
  showToast('error', getErrorMessage(error));
}

/** Wraps an asynchronous user action: it tracks `isPending`, and shows a failure as a toast. */
export function useAction<Input = void, Result = unknown>(
  action: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  return useMutation<Result, Error, Input>({ mutationFn: action, onError: showErrorToast });
}
