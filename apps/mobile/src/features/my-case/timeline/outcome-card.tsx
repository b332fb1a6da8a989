import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { type ReactNode, useState } from 'react';
import { getErrorMessage } from '../../../services/service-errors';
import { useIsOnline } from '../../../state/connectivity';
import { useDataExport } from '../../../state/data-export';
import type { MyCase } from '../../../state/my-case';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { IconTile } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { Caption, Heading, Text } from '../../../ui/text';
import { useDeleteCase } from '../use-delete-case';

function NewApplicationSheet({
  caseId,
  onClose,
}: {
  caseId: string;
  onClose: () => void;
}): ReactNode {
  const dataExport = useDataExport();
  const deletion = useDeleteCase(() => router.push('/case'));
  const isOnline = useIsOnline();
  // A failure shows in the sheet, because its toast is behind it.
  const error = deletion.error ?? dataExport.error;
  return (
    <Sheet
      title="Start a new application"
      onClose={onClose}
      footer={
        <>
          {!isOnline && <Banner message="You're offline. Starting again needs a connection." />}
          {error && <Banner tone="danger" message={getErrorMessage(error)} />}
          <Button
            variant="secondary"
            icon={Download}
            label="Export my data first"
            disabled={!isOnline}
            isBusy={dataExport.isPending}
            onPress={dataExport.mutate}
          />
          <Button
            variant="danger"
            label="Replace this timeline"
            disabled={!isOnline}
            isBusy={deletion.isPending}
            onPress={() => deletion.mutate(caseId)}
          />
        </>
      }
    >
      <Text color="muted">
        An account holds one timeline. Starting again deletes this one, with its notes and comments.
      </Text>
    </Sheet>
  );
}

export function OutcomeCard({ myCase }: { myCase: MyCase }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (myCase.grantedAt) {
    return (
      <Card>
        <Row gap="md">
          <IconTile icon={PartyPopper} tone="success" size={26} />
          <Column fill>
            <Heading variant="subtitle" color="success">
              Congratulations
            </Heading>
            <Caption>
              The wait is over.
              {myCase.visibility !== 'private' && ' Your dates help everyone still waiting.'}
            </Caption>
          </Column>
        </Row>
      </Card>
    );
  }
  return (
    <Card gap="md">
      <Text color="muted">
        {myCase.currentStage === 'refused'
          ? "We're sorry. That's hard news after all the waiting."
          : 'This application is closed.'}{' '}
        Your timeline stays here for as long as you want it.
      </Text>
      <Button
        variant="secondary"
        label="Start a new application"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <NewApplicationSheet caseId={myCase.id} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}
