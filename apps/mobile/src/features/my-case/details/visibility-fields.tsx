import { caseDetailsSchema } from '@visa-timeline/core/api/case-schemas';
import { VISIBILITIES, type Visibility } from '@visa-timeline/core/case/enums';
import { VISIBILITY_LABELS } from '@visa-timeline/core/case/labels';
import Eye from 'lucide-react-native/icons/eye';
import { type ReactNode, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { MyCase } from '../../../state/my-case';
import { Banner } from '../../../ui/banner';
import { RadioField } from '../../../ui/choice-fields';
import { useChoiceBinding, useTextBinding } from '../../../ui/form-bindings';
import { Column } from '../../../ui/layout';
import { TextField } from '../../../ui/text-field';
import { createSchemaRules } from '../form-validation';
import type { CaseFormValues } from './case-form-values';
import { VisibilityPreview } from './visibility-preview';

const DESCRIPTIONS: Record<Visibility, string> = {
  private:
    "Nobody else sees it, and it isn't counted in the figures. You still get every comparison.",
  anonymous:
    'Anyone can see your stream, occupation, state, stages and dates, under a random applicant number.',
  public: 'Anyone can also see your nickname, your notes and your optional answers.',
};
const VISIBILITY_OPTIONS = VISIBILITIES.map((value) => ({
  value,
  label: VISIBILITY_LABELS[value],
  description: DESCRIPTIONS[value],
}));

export function VisibilityFields({
  form,
  myCase,
}: {
  form: UseFormReturn<CaseFormValues>;
  myCase: MyCase | null;
}): ReactNode {
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const visibilityField = useChoiceBinding(
    form.control,
    'visibility',
    createSchemaRules(caseDetailsSchema, 'visibility'),
  );
  const nicknameField = useTextBinding(
    form.control,
    'nickname',
    createSchemaRules(caseDetailsSchema, 'nickname'),
  );
  const visibility = visibilityField.value;
  return (
    <Column gap="md">
      <RadioField
        {...visibilityField}
        label="Who can see your timeline?"
        options={VISIBILITY_OPTIONS}
      />
      {(visibility === 'public' || nicknameField.error !== undefined) && (
        <TextField
          {...nicknameField}
          label="Nickname"
          hint="Shown on your timeline and your comments."
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {visibility && visibility !== 'private' && (
        <Banner
          icon={Eye}
          tone="accent"
          message="Your employer or agent could recognise your dates."
          action={{ label: 'Preview', onPress: () => setIsPreviewOpen(true) }}
        />
      )}
      {isPreviewOpen && (
        <VisibilityPreview
          values={form.getValues()}
          myCase={myCase}
          onClose={() => setIsPreviewOpen(false)}
        />
      )}
    </Column>
  );
}
