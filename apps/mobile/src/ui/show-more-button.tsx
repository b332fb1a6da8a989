import type { ReactNode } from 'react';
import { Button } from './button';

export interface Pager {
  hasNextPage: boolean;
  isLoadingNextPage: boolean;
  loadNextPage: () => void;
}

export function ShowMoreButton({
  pager,
  label = 'Show more',
}: {
  pager: Pager;
  label?: string;
}): ReactNode {
  if (!pager.hasNextPage) return null;
  return (
    <Button
      variant="plain"
      label={label}
      isBusy={pager.isLoadingNextPage}
      onPress={pager.loadNextPage}
    />
  );
}
