import { buildCaseView } from '@visa-timeline/core/access/case-views';
import { createUserCaseRecord } from '@visa-timeline/core/case/case-record';
import { createEmptyCase, mergeEdit } from '@visa-timeline/core/case/merge-edit';
import type { ReactNode } from 'react';
import { type MyCase, useDeviceRecord } from '../../../state/my-case';
import { useToday } from '../../../state/today';
import { CaseViewCards } from '../../../ui/case/case-view-cards';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { type CaseFormValues, toCaseChange, toCaseFormValues } from './case-form-values';
import type { CaseView } from '@visa-timeline/core/api/cases';

const EXAMPLE_LABEL_NUMBER = 1234;
const PREVIEW_ID = 'preview';

interface VisibilityPreviewProps {
  values: CaseFormValues;
  myCase: MyCase | null;
  onClose: () => void;
}

/** Builds a visitor's view with the function that the backend uses, so the preview cannot differ. */
function buildPreview(
  values: CaseFormValues,
  myCase: MyCase | null,
  isTextHidden: boolean,
): CaseView | null {
  const { stream, visibility } = values;
  if (!stream || !visibility) return null;
  const now = new Date().toISOString();
  const edit = {
    ...toCaseChange(values, toCaseFormValues(myCase), myCase),
    id: PREVIEW_ID,
    deviceId: PREVIEW_ID,
    baseRevision: 0,
  };
  const merged = mergeEdit(
    myCase ?? createEmptyCase(PREVIEW_ID, { stream, visibility }, now),
    edit,
    now,
  );
  const record = createUserCaseRecord(merged, PREVIEW_ID, EXAMPLE_LABEL_NUMBER);
  const view = buildCaseView({ ...record, isTextHidden }, null);
  return { ...view, label: myCase?.label ?? view.label };
}

export function VisibilityPreview({ values, myCase, onClose }: VisibilityPreviewProps): ReactNode {
  const today = useToday();
  const isTextHidden = useDeviceRecord()?.confirmed?.isTextHidden ?? false;
  const view = buildPreview(values, myCase, isTextHidden);
  return (
    <Sheet title="What others will see" onClose={onClose}>
      {view ? (
        <CaseViewCards view={view} today={today} />
      ) : (
        <Text color="muted">Choose a stream to see the preview.</Text>
      )}
    </Sheet>
  );
}
