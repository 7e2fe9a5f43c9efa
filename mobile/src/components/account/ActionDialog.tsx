import type { ComponentProps, ReactNode } from 'react';

import type { AccountAction } from '../../hooks/account/useAccountAction';
import { useFailureMessage } from '../../hooks/account/useAccountMessages';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { FieldError } from '../ui/FieldError';

interface ActionDialogProps extends Omit<ComponentProps<typeof ConfirmDialog>, 'onConfirm'> {
  action: AccountAction;
}

/** Asks before `action` runs, and stays open to show its progress and its failure. */
export function ActionDialog({ action, onCancel, ...dialogProps }: ActionDialogProps): ReactNode {
  const failureMessage = useFailureMessage(action.error);

  function closeDialog(): void {
    if (action.isPending) return;
    action.reset();
    onCancel();
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      isLoading={action.isPending}
      onConfirm={action.run}
      onCancel={closeDialog}
    >
      <FieldError message={failureMessage} align="center" />
    </ConfirmDialog>
  );
}
