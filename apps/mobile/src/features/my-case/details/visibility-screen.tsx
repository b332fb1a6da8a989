import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import type { MyCase } from '../../../state/my-case';
import { goBack } from '../../../ui/navigation';
import { Screen } from '../../../ui/screen';
import { CaseGate } from '../case-gate';
import { SaveFooter } from './save-footer';
import { useCaseForm } from './use-case-form';
import { VisibilityFields } from './visibility-fields';

function VisibilityForm({ myCase }: { myCase: MyCase }): ReactNode {
  const { form, submitForm } = useCaseForm(myCase, goBack);
  return (
    <Screen title="Visibility" footer={<SaveFooter control={form.control} onSave={submitForm} />}>
      <VisibilityFields form={form} myCase={myCase} />
    </Screen>
  );
}

export function VisibilityScreen(): ReactNode {
  return (
    <CaseGate title="Visibility">
      {(myCase) => (myCase ? <VisibilityForm myCase={myCase} /> : <Redirect href="/case" />)}
    </CaseGate>
  );
}
