import type { Milestone } from '@visa-timeline/core/case/types';
import { randomUUID } from 'expo-crypto';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useSetAtom } from 'jotai';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { MyCase } from '../../../state/my-case';
import { showErrorToast, useAction } from '../../../state/use-action';
import { Button } from '../../../ui/button';
import { goBack } from '../../../ui/navigation';
import { Screen } from '../../../ui/screen';
import { useDiscardGuard } from '../../../ui/use-discard-guard';
import { CaseGate } from '../case-gate';
import { reportSaveError } from '../form-validation';
import { isCelebratingAtom } from '../timeline/celebration';
import { useRefusedEdit } from '../use-refused-edit';
import { useSaveChange } from '../use-save-change';
import { MilestoneFields } from './milestone-fields';
import {
  type MilestoneFormValues,
  toMilestone,
  toMilestoneFormValues,
} from './milestone-form-values';

function MilestoneEditor({ myCase }: { myCase: MyCase }): ReactNode {
  const params = useLocalSearchParams<{ id?: string }>();
  const refusedEdit = useRefusedEdit()?.edit;
  const refusedMilestone = refusedEdit?.put?.[0];
  const [original] = useState(() =>
    myCase.milestones.find(({ id }) => id === (refusedMilestone?.id ?? params.id)),
  );
  // Fixed for the screen's lifetime, so that a double tap on Save writes one milestone.
  const [milestoneId] = useState(() => original?.id ?? randomUUID());
  const form = useForm({ defaultValues: toMilestoneFormValues(refusedMilestone ?? original) });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  const saveChange = useSaveChange();
  const setIsCelebrating = useSetAtom(isCelebratingAtom);

  function closeEditor(): void {
    releaseGuard();
    goBack();
  }

  async function saveMilestone(values: MilestoneFormValues): Promise<void> {
    try {
      await saveChange({ put: [toMilestone(milestoneId, values)] }, 'Milestone saved', {
        replacedEditId: refusedEdit?.id,
      });
    } catch (error) {
      return reportSaveError(form, error, {
        stage: 'stage',
        date: 'date',
        dueDate: 'dueDate',
        note: 'note',
      });
    }
    setIsCelebrating(values.stage === 'visa_granted' && original?.stage !== 'visa_granted');
    closeEditor();
  }

  const deletion = useAction(async ({ id, stage, date, note, dueDate }: Milestone) => {
    // The backend never accepts a deleted id again, so Undo adds a copy.
    const copy = { id: randomUUID(), stage, date, note, dueDate };
    const onUndo = (): void =>
      void saveChange({ put: [copy] }, 'Milestone restored').catch(showErrorToast);
    await saveChange({ remove: [id] }, 'Milestone deleted', { onUndo });
    closeEditor();
  });

  return (
    <Screen
      title={original ? 'Edit milestone' : 'Add milestone'}
      gap="lg"
      footer={
        <Button
          label="Save"
          isBusy={form.formState.isSubmitting}
          onPress={() => void form.handleSubmit(saveMilestone)()}
        />
      }
    >
      <MilestoneFields
        control={form.control}
        otherMilestones={myCase.milestones.filter(({ id }) => id !== milestoneId)}
        visibility={myCase.visibility}
      />
      {original && (
        <Button
          variant="danger"
          icon={Trash}
          label="Delete milestone"
          isBusy={deletion.isPending}
          onPress={() => deletion.mutate(original)}
        />
      )}
    </Screen>
  );
}

export function MilestoneScreen(): ReactNode {
  return (
    <CaseGate title="Milestone">
      {(myCase) => (myCase ? <MilestoneEditor myCase={myCase} /> : <Redirect href="/case" />)}
    </CaseGate>
  );
}
