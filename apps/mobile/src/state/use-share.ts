import { shareText } from '../platform/share';
import { useConfigQuery } from './config-query';
import { showErrorToast } from './use-action';
import { showToast } from '../ui/toast';

/** Returns null until the backend's public address has been fetched once. */
export function usePublicLink(path: string): string | null {
  const publicUrl = useConfigQuery().data?.publicUrl;
  return publicUrl ? `${publicUrl}${path}` : null;
}

export function shareWithFeedback(text: string): void {
  shareText(text).then((result) => {
    if (result === 'copied') showToast('success', 'Copied');
  }, showErrorToast);
}
