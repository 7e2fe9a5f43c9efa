import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/account/useAccount';
import { useSignOut } from '../../hooks/account/useLeaveAccount';
import { useBackup } from '../../hooks/sync/useBackup';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** The first screen's way into an existing account, and out of one that turned out to have no diary. */
export function ReturningUserButton(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { status } = useAccount();
  const signOut = useSignOut();
  const hasReadBackup = typeof useBackup()?.syncedAt === 'number';

  if (status !== 'signedIn') {
    return (
      <Button
        variant="plain"
        label={t('haveAccount')}
        onPress={() => navigation.navigate('SignIn', { isReturning: true })}
      />
    );
  }
  return (
    <>
      {hasReadBackup && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('noDiaryYet')}
        </Text>
      )}
      <Button variant="plain" isCompact label={t('signOut.action')} onPress={signOut.run} />
    </>
  );
}
