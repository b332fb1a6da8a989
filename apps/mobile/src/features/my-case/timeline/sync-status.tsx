import { isNarrowerVisibility } from '@visa-timeline/core/case/apply-edit';
import { formatCount } from '@visa-timeline/core/text/format-count';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { type MyCase, useDeviceRecord } from '../../../state/my-case';
import { Banner } from '../../../ui/banner';
import { Caption } from '../../../ui/text';

export function UnsyncedVisibilityBanner({ myCase }: { myCase: MyCase }): ReactNode {
  const confirmed = useDeviceRecord()?.confirmed;
  if (!confirmed || !isNarrowerVisibility(myCase.visibility, confirmed.visibility)) return null;
  const exposedPart = myCase.visibility === 'private' ? 'your case' : 'your nickname and notes';
  return (
    <Banner
      tone="attention"
      icon={Eye}
      message={`Others can still see ${exposedPart} until this change syncs.`}
    />
  );
}

function describeAudience({ visibility, nickname, label }: MyCase): string {
  if (visibility === 'private') return 'Private';
  const name = visibility === 'public' ? nickname : label;
  return name ? `Shared as ${name}` : 'Anonymous';
}

export function SyncStatus({ myCase }: { myCase: MyCase }): ReactNode {
  const { pending = [], refused = [] } = useDeviceRecord() ?? {};
  const counts = [
    pending.length > 0 && `${formatCount(pending.length, 'change')} waiting to sync`,
    refused.length > 0 && `${formatCount(refused.length, 'change')} not saved`,
  ].filter(Boolean);
  return (
    <Caption align="center">
      {describeAudience(myCase)} · {counts.join(' · ') || 'All changes synced'}
    </Caption>
  );
}
