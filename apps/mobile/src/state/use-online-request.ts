import type { DataService } from '../services/data-service';
import { useIsOnline } from './connectivity';
import { useRefetchActiveQueries } from './query-client';
import { useServices } from './services-context';
import { useAction } from './use-action';
import { showToast } from '../ui/toast';

export interface OnlineRequest {
  run: (data: DataService) => Promise<unknown>;
  successMessage: string;
  onRefetched?: () => void;
}

/** For writes that are never queued. It reports the result, and refetches what is on screen. */
export function useOnlineRequest(): {
  sendRequest: (request: OnlineRequest) => void;
  isPending: boolean;
} {
  const { data } = useServices();
  const isOnline = useIsOnline();
  const refetchActiveQueries = useRefetchActiveQueries();
  const { mutate, isPending } = useAction(
    async ({ run, successMessage, onRefetched }: OnlineRequest) => {
      if (!isOnline) {
        showToast('error', "You're offline. That needs a connection.");
        return;
      }
      await run(data);
      showToast('success', successMessage);
      await refetchActiveQueries();
      onRefetched?.();
    },
  );
  return { sendRequest: mutate, isPending };
}
