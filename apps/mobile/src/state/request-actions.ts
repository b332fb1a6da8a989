import type { RowAction } from '../ui/action-row';
import { type Confirmation, useConfirm } from '../ui/confirm';
import { type OnlineRequest, useOnlineRequest } from './use-online-request';

export interface RequestAction extends OnlineRequest {
  label: string;
  isDestructive?: boolean;
  confirmation?: Omit<Confirmation, 'onConfirm'>;
}

/** Returns the function that turns a description of an action into a button's props. */
export function useActionBinder(): (action: RequestAction) => RowAction {
  const askConfirmation = useConfirm();
  const { sendRequest, isPending } = useOnlineRequest();
  return ({ label, isDestructive, confirmation, ...request }) => {
    const onConfirm = (): void => sendRequest(request);
    return {
      label,
      isDestructive,
      disabled: isPending,
      onPress: confirmation ? () => askConfirmation({ ...confirmation, onConfirm }) : onConfirm,
    };
  };
}

export function createClaim(caseId: string): RequestAction {
  return {
    label: 'This is mine',
    run: (data) => data.claimImport(caseId),
    successMessage: 'Sent to a moderator',
    confirmation: {
      title: 'Ask for this copy to be removed?',
      message:
        "A moderator can remove the imported timeline, so that you aren't counted twice. They aren't shown who asked, and your own timeline doesn't change.",
      confirmLabel: 'Ask for removal',
      confirmVariant: 'primary',
    },
  };
}
