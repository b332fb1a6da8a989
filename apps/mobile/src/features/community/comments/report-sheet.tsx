import { useMutation } from '@tanstack/react-query';
import type { ContentTarget } from '@visa-timeline/core/api/comments';
import { type ReactNode, useState } from 'react';
import { getErrorMessage } from '../../../services/service-errors';
import { useIsOnline } from '../../../state/connectivity';
import { useRefetchActiveQueries } from '../../../state/query-client';
import { useServices } from '../../../state/services-context';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { buildOptions, RadioField } from '../../../ui/choice-fields';
import { Sheet } from '../../../ui/sheet';
import { showToast } from '../../../ui/toast';

const REASON_OPTIONS = buildOptions<string>([
  'Abuse or harassment',
  'Spam or advertising',
  'Immigration advice',
  "Someone's personal details",
  'Pretending to be someone else',
  'Something else',
]);

export function ReportSheet({
  target,
  onClose,
}: {
  target: ContentTarget;
  onClose: () => void;
}): ReactNode {
  const { data } = useServices();
  const isOnline = useIsOnline();
  const refetchActiveQueries = useRefetchActiveQueries();
  const [reason, setReason] = useState('');
  // A failure shows in the sheet, because a toast would be behind it.
  const report = useMutation({
    mutationFn: () => data.reportContent({ ...target, reason }),
    onSuccess: () => {
      onClose();
      showToast('success', 'Reported. A moderator will review it.');
      void refetchActiveQueries();
    },
  });
  return (
    <Sheet
      title={'commentId' in target ? 'Report this comment' : 'Report the nickname or notes'}
      onClose={onClose}
      footer={
        <>
          {!isOnline && <Banner message="You're offline. Reporting needs a connection." />}
          {report.error && <Banner tone="danger" message={getErrorMessage(report.error)} />}
          <Button
            label="Send report"
            disabled={reason === '' || !isOnline}
            isBusy={report.isPending}
            onPress={report.mutate}
          />
        </>
      }
    >
      <RadioField
        label="Reason"
        hint="Nobody is shown who made a report."
        options={REASON_OPTIONS}
        value={reason}
        onChange={setReason}
      />
    </Sheet>
  );
}
