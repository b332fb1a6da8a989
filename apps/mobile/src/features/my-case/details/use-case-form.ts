import type { CaseChange } from '@visa-timeline/core/api/edits';
import { CASE_EXISTS_ERROR } from '@visa-timeline/core/case/edit-errors';
import { findMilestone } from '@visa-timeline/core/case/timeline';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { MyCase } from '../../../state/my-case';
import type { RefusedEdit } from '../../../state/sync/device-record';
import { parseDateText } from '../../../ui/date-field';
import { useDiscardGuard } from '../../../ui/use-discard-guard';
import { reportSaveError } from '../form-validation';
import { useRefusedEdit } from '../use-refused-edit';
import { useSaveChange } from '../use-save-change';
import {
  type CaseFormValues,
  fillCaseForm,
  LODGEMENT_STAGES,
  toCaseChange,
  toCaseFormValues,
} from './case-form-values';

interface CaseForm {
  form: UseFormReturn<CaseFormValues>;
  submitForm: () => void;
  /** Lets the screen close without asking about unsaved input. */
  releaseGuard: () => void;
}

function fillFromRefusedEdit(values: CaseFormValues, { edit, error }: RefusedEdit): CaseFormValues {
  // A second case brings only its milestones, so it cannot change who sees the first.
  const isSecondCase = error.code === CASE_EXISTS_ERROR.code && values.stream !== null;
  return fillCaseForm(values, isSecondCase ? {} : (edit.details ?? {}), edit.put ?? []);
}

/** The lodgement fields hold no notes, so a lodgement with one is saved as an added milestone. */
function restoreLodgementNotes(
  values: CaseFormValues,
  initialValues: CaseFormValues,
  refused: RefusedEdit | undefined,
): CaseFormValues {
  const restored = { ...values };
  for (const stage of LODGEMENT_STAGES) {
    const note = findMilestone(refused?.edit.put ?? [], stage)?.note;
    const date = parseDateText(values[stage]);
    if (!note || !date) continue;
    restored[stage] = initialValues[stage];
    restored.addedMilestones = [...restored.addedMilestones, { stage, date, note }];
  }
  return restored;
}

/** Saving an untouched form confirms Private, which another device may have changed unseen. */
function restatePrivate(change: CaseChange, { visibility }: CaseFormValues): CaseChange {
  const { details = {}, put = [], remove = [] } = change;
  const isEmpty = Object.keys(details).length + put.length + remove.length === 0;
  return isEmpty && visibility === 'private' ? { details: { visibility } } : change;
}

export function useCaseForm(myCase: MyCase | null, onSaved: () => void): CaseForm {
  const refused = useRefusedEdit();
  const [initialValues] = useState(() => toCaseFormValues(myCase));
  const form = useForm({
    defaultValues: refused ? fillFromRefusedEdit(initialValues, refused) : initialValues,
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  const saveChange = useSaveChange();

  async function saveCase(values: CaseFormValues): Promise<void> {
    const savedValues = restoreLodgementNotes(values, initialValues, refused);
    const change = toCaseChange(savedValues, initialValues, myCase);
    try {
      await saveChange(restatePrivate(change, values), 'Case saved', {
        replacedEditId: refused?.edit.id,
      });
    } catch (error) {
      const date =
        values.visa_lodged === initialValues.visa_lodged ? 'nomination_lodged' : 'visa_lodged';
      return reportSaveError(form, error, {
        date,
        stage: 'visa_lodged',
        nickname: 'nickname',
        note: 'visibility',
      });
    }
    releaseGuard();
    onSaved();
  }

  return { form, releaseGuard, submitForm: () => void form.handleSubmit(saveCase)() };
}
