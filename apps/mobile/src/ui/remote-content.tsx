import { toLocalDate } from '@visa-timeline/core/dates/calendar-date';
import { formatDate } from '@visa-timeline/core/dates/format-date';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Banner } from './banner';
import { EmptyState } from './empty-state';
import { Skeleton } from './skeleton';

const NO_BREAK_SPACE = '\u00A0';

const CACHE_MESSAGES = {
  offline: "You're offline.",
  failed: "Couldn't update.",
  slow: 'This is taking a while.',
};
export type CacheReason = keyof typeof CACHE_MESSAGES;

export interface RemoteData<T> {
  /** Undefined while loading, and after a failure with nothing cached. */
  data: T | undefined;
  /** Milliseconds since the epoch. */
  fetchedAt: number;
  /** Why `data` may be out of date. */
  cacheReason: CacheReason | null;
  errorMessage: string | null;
  refresh: () => Promise<unknown>;
}

interface RemoteContentProps<T> {
  remote: RemoteData<T>;
  skeletonRowCount?: number;
  children: (data: T) => ReactNode;
}

function formatDateAndTime(instant: Date): string {
  const time = instant.toLocaleTimeString('en-AU', { hour: 'numeric', minute: '2-digit' });
  return `${formatDate(toLocalDate(instant))}, ${time}`.replaceAll(' ', NO_BREAK_SPACE);
}

/** Renders the loading, error and offline states around data from the backend. */
export function RemoteContent<T>({
  remote,
  skeletonRowCount,
  children,
}: RemoteContentProps<T>): ReactNode {
  const { data, fetchedAt, cacheReason, errorMessage, refresh } = remote;
  const retryAction = { label: 'Retry', onPress: () => void refresh() };
  if (data === undefined) {
    if (errorMessage === null) return <Skeleton rowCount={skeletonRowCount} />;
    return (
      <EmptyState
        icon={CloudOff}
        title="Couldn't load this"
        message={errorMessage}
        action={retryAction}
      />
    );
  }
  return (
    <>
      {cacheReason && (
        <Banner
          icon={CloudOff}
          message={`${CACHE_MESSAGES[cacheReason]} Showing data from ${formatDateAndTime(new Date(fetchedAt))}.`}
          action={cacheReason === 'failed' ? retryAction : undefined}
        />
      )}
      {children(data)}
    </>
  );
}
