import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackupSwitch } from '../../hooks/sync/useBackup';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { FieldError } from '../ui/FieldError';
import { SwitchRow } from '../ui/List';

export function BackupSwitchRow({ isOn }: { isOn: boolean }): ReactNode {
  const { t } = useTranslation('sync');
  const { isPending, failure, setBackupOn, clearFailure } = useBackupSwitch();
  const [isConfirming, setIsConfirming] = useState(false);
  const errorMessage = failure && t(`switchFailure.${failure}`);

  function closeDialog(): void {
    setIsConfirming(false);
    clearFailure();
  }

  return (
    <>
      <SwitchRow
        icon="cloud-outline"
        title={t('backup')}
        subtitle={isOn ? t('backupOn') : t('status.off.detail')}
        isOn={isOn}
        disabled={isPending}
        onChange={(shouldTurnOn) => (shouldTurnOn ? setBackupOn(true) : setIsConfirming(true))}
      />
      {isConfirming ? (
        <ConfirmDialog
          title={t('turnOff.title')}
          message={t('turnOff.message')}
          confirmLabel={t('turnOff.confirm')}
          cancelLabel={t('turnOff.cancel')}
          isDestructive
          isLoading={isPending}
          onConfirm={() => setBackupOn(false)}
          // Once the request is sent, cancelling could not keep the copy.
          onCancel={() => !isPending && closeDialog()}
        >
          <FieldError message={errorMessage} align="center" />
        </ConfirmDialog>
      ) : (
        <FieldError message={errorMessage} />
      )}
    </>
  );
}
