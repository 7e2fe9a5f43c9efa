import type { PasskeySummary } from '@dayring/core/account/passkeyContracts';
import { getLocalDate } from '@dayring/core/time/localDate';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ActionDialog } from './ActionDialog';
import { RequestFailure } from './RequestFailure';
import { useTheme } from '../../context/ThemeContext';
import { usePasskeyList, usePasskeyRegistration, usePasskeyRemoval } from '../../hooks/account/usePasskeys';
import { useSignInMethods } from '../../hooks/account/useSignInMethods';
import { useFormat } from '../../hooks/app/useFormat';
import { IconButton } from '../ui/IconButton';
import { ListGroup, ListRow } from '../ui/List';
import { SkeletonList } from '../ui/Skeleton';

export function PasskeyList(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { colors } = useTheme();
  const { data: passkeys, error, isPending, refetch } = usePasskeyList();
  const methods = useSignInMethods();
  const registration = usePasskeyRegistration();

  function reloadList(): void {
    void refetch();
    methods.retry();
  }

  if (isPending || methods.isPending) return <SkeletonList rowCount={2} />;
  if (passkeys === undefined || methods.error) {
    return <RequestFailure request={{ error: error ?? methods.error, retry: reloadList }} align="center" />;
  }
  if (passkeys.length === 0 && !methods.hasPasskey) return null;

  const spinner = <ActivityIndicator color={colors.text} aria-label={t('common:loading')} />;
  return (
    <>
      <ListGroup title={t('passkeys.title')} footnote={t('passkeys.introMessage')}>
        {passkeys.map((passkey) => (
          <PasskeyRow key={passkey.id} passkey={passkey} />
        ))}
        {methods.hasPasskey && (
          <ListRow
            icon="add"
            title={t('passkeys.add')}
            trailing={registration.isPending ? spinner : undefined}
            onPress={registration.run}
          />
        )}
      </ListGroup>
      <RequestFailure request={registration} align="center" />
    </>
  );
}

function PasskeyRow({ passkey: { id, createdAt, lastUsedAt } }: { passkey: PasskeySummary }): ReactNode {
  const { t } = useTranslation('account');
  const format = useFormat();
  const removal = usePasskeyRemoval(id);
  const [isConfirming, setIsConfirming] = useState(false);
  const formatTimestamp = (timestamp: number): string =>
    format.formatDate(getLocalDate(timestamp), 'dayMonthYear');

  return (
    <>
      <ListRow
        icon="key-outline"
        title={t('passkeys.added', { date: formatTimestamp(createdAt) })}
        subtitle={
          lastUsedAt === null
            ? t('passkeys.neverUsed')
            : t('passkeys.lastUsed', { date: formatTimestamp(lastUsedAt) })
        }
        trailing={
          <IconButton
            icon="trash-outline"
            variant="plain"
            label={t('passkeys.remove')}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ActionDialog
          isDestructive
          action={removal}
          title={t('passkeys.removeTitle')}
          message={t('passkeys.removeMessage')}
          confirmLabel={t('passkeys.remove')}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
