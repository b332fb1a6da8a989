import type { CaseDetails, DatedStage } from '@visa-timeline/core/case/types';
import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Trash from 'lucide-react-native/icons/trash';
import { lazy, type ReactNode, Suspense, useState } from 'react';
import type { MyCase } from '../../../state/my-case';
import { useToday } from '../../../state/today';
import { Button } from '../../../ui/button';
import { useConfirm } from '../../../ui/confirm';
import { Screen } from '../../../ui/screen';
import { CaseGate } from '../case-gate';
import { useDeleteCase } from '../use-delete-case';
import { CaseFields } from './case-fields';
import { fillCaseForm } from './case-form-values';
import { OptionalAnswerFields } from './optional-answer-fields';
import { SaveFooter } from './save-footer';
import { useCaseForm } from './use-case-form';
import { VisibilityFields } from './visibility-fields';

const PasteSheet = lazy(async () => ({
  default: (await import('../../../ui/case/occupation-chunk')).PasteSheet,
}));

function openMyTimeline(): void {
  router.dismissTo('/');
}

function CaseDetailsForm({ myCase }: { myCase: MyCase | null }): ReactNode {
  const { form, submitForm, releaseGuard } = useCaseForm(myCase, openMyTimeline);
  const [isPasteOpen, setIsPasteOpen] = useState(false);
  const [pastedText, setPastedText] = useState('');
  const today = useToday();
  const askConfirmation = useConfirm();
  const deletion = useDeleteCase(() => {
    releaseGuard();
    openMyTimeline();
  });

  function applyPaste(details: Partial<CaseDetails>, milestones: DatedStage[]): void {
    form.reset(fillCaseForm(form.getValues(), details, milestones), { keepDefaultValues: true });
    setIsPasteOpen(false);
  }

  function confirmDeletion(caseId: string): void {
    askConfirmation({
      title: 'Delete this case?',
      message: "Its milestones and the comments on it are deleted too. This can't be undone.",
      confirmLabel: 'Delete',
      onConfirm: () => deletion.mutate(caseId),
    });
  }

  return (
    <Screen
      title="Case Details"
      gap="xl"
      footer={<SaveFooter control={form.control} onSave={submitForm} />}
    >
      <Button
        variant="secondary"
        icon={ClipboardPaste}
        label="Paste my timeline"
        onPress={() => setIsPasteOpen(true)}
      />
      <CaseFields control={form.control} />
      <VisibilityFields form={form} myCase={myCase} />
      <OptionalAnswerFields control={form.control} />
      {myCase && (
        <Button
          variant="danger"
          icon={Trash}
          label="Delete case"
          isBusy={deletion.isPending}
          onPress={() => confirmDeletion(myCase.id)}
        />
      )}
      <Suspense>
        {isPasteOpen && (
          <PasteSheet
            today={today}
            text={pastedText}
            onTextChange={setPastedText}
            onConfirm={applyPaste}
            onClose={() => setIsPasteOpen(false)}
          />
        )}
      </Suspense>
    </Screen>
  );
}

export function CaseDetailsScreen(): ReactNode {
  return (
    <CaseGate title="Case Details">{(myCase) => <CaseDetailsForm myCase={myCase} />}</CaseGate>
  );
}
