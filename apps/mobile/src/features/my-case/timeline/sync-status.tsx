import type { OwnCase } from '@visa-timeline/core/api/cases';
import { VISIBILITY_LABELS } from '@visa-timeline/core/case/labels';
import { getShownNickname } from '@visa-timeline/core/comments/author-names';
import { formatCount } from '@visa-timeline/core/text/format-count';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { type MyCase, useDeviceRecord } from '../../../state/my-case';
import { useIsSyncDelayed } from '../../../state/sync-delay';
import { describeExposure } from '../../../state/sync/describe-exposure';
import { Banner } from '../../../ui/banner';
import { Caption } from '../../../ui/text';

export function UnsyncedVisibilityBanner(): ReactNode {
  const record = useDeviceRecord();
  const message = useIsSyncDelayed() && record && describeExposure(record);
  return message && <Banner tone="attention" icon={Eye} message={message} />;
}

function describeAudience(
  { visibility, nickname, label }: MyCase,
  confirmed: OwnCase | null,
): string {
  const { visibility: confirmedVisibility = 'private', isTextHidden = false } = confirmed ?? {};
  if (visibility !== confirmedVisibility) return `${VISIBILITY_LABELS[visibility]} once synced`;
  if (visibility === 'private') return VISIBILITY_LABELS.private;
  return `Shared as ${getShownNickname({ visibility, nickname, isTextHidden }) ?? label}`;
}

export function SyncStatus({ myCase }: { myCase: MyCase }): ReactNode {
  const { confirmed = null, pending = [], refused = [] } = useDeviceRecord() ?? {};
  const pendingText = useIsSyncDelayed()
    ? `${formatCount(pending.length, 'change')} waiting to sync`
    : 'Syncing…';
  const counts = [
    pending.length > 0 && pendingText,
    refused.length > 0 && `${formatCount(refused.length, 'change')} not saved`,
  ].filter(Boolean);
  return (
    <Caption align="center">
      {describeAudience(myCase, confirmed)} · {counts.join(' · ') || 'All changes synced'}
    </Caption>
  );
}
