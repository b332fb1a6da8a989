import { CASE_EXISTS_ERROR } from '@visa-timeline/core/case/edit-errors';
import { STAGE_LABELS } from '@visa-timeline/core/case/labels';
import { sortMilestones } from '@visa-timeline/core/case/timeline';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCaseSync, useMyCase } from '../../../state/my-case';
import type { RefusedEdit } from '../../../state/sync/device-record';
import { useAction } from '../../../state/use-action';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { listCaseFacts } from '../../../ui/case/case-facts';
import { FactList } from '../../../ui/fact-list';
import { Column, Row } from '../../../ui/layout';
import { Heading, Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';

export function RefusedEditCard({ edit, error }: RefusedEdit): ReactNode {
  const caseSync = useCaseSync();
  const discard = useAction(() => caseSync.discardRefusedEdit(edit.id));
  const borderColor = useColors().attention;
  const myCase = useMyCase();
  const typedFacts = listCaseFacts(edit.details ?? {}, sortMilestones(edit.put ?? []));
  const removalFacts = (myCase?.milestones ?? [])
    .filter(({ id }) => edit.remove?.includes(id))
    .map(({ stage }) => ({ label: 'Delete', value: STAGE_LABELS[stage] }));
  const editorPath = edit.details || !myCase ? '/case' : '/milestone';
  return (
    <Card gap="md" style={{ borderColor }}>
      <Column gap="xs">
        <Heading color="attention">This change wasn't saved</Heading>
        <Text>{error.message}</Text>
      </Column>
      <FactList facts={[...typedFacts, ...removalFacts]} />
      <Row wrap>
        {typedFacts.length > 0 && (
          <Button
            variant="secondary"
            label={error.code === CASE_EXISTS_ERROR.code ? 'Move entries over' : 'Review and fix'}
            onPress={() =>
              router.push({ pathname: editorPath, params: { refusedEditId: edit.id } })
            }
            style={{ flexGrow: 1 }}
          />
        )}
        <Button variant="plain" label="Discard" onPress={discard.mutate} />
      </Row>
    </Card>
  );
}
