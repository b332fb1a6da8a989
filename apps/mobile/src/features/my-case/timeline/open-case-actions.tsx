import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { MyCase } from '../../../state/my-case';
import { useAction } from '../../../state/use-action';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Column, Row } from '../../../ui/layout';
import { Caption, Heading } from '../../../ui/text';
import { useSaveChange } from '../use-save-change';
import { useNewsPrompt } from './use-news-prompt';

export function OpenCaseActions({ myCase }: { myCase: MyCase }): ReactNode {
  const isPrompting = useNewsPrompt(myCase);
  const saveChange = useSaveChange();
  const confirmation = useAction(() => saveChange({}, 'Noted. Your timeline stays active.'));
  const buttons = (
    <Row wrap align="stretch">
      <Button
        icon={isPrompting ? undefined : Plus}
        label={isPrompting ? 'Add milestone' : 'milestone'}
        aria-label="Add milestone"
        onPress={() => router.push('/milestone')}
        style={styles.button}
      />
      <Button
        variant="secondary"
        icon={Check}
        label="Still waiting"
        disabled={confirmation.isPending}
        onPress={confirmation.mutate}
        style={styles.button}
      />
    </Row>
  );
  if (!isPrompting) return buttons;
  return (
    <Card gap="md">
      <Column>
        <Heading>Any news?</Heading>
        <Caption>Months of silence are normal. One tap keeps your timeline active.</Caption>
      </Column>
      {buttons}
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '48%' } });
