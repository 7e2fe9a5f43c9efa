import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AccountAvatar } from '../../components/account/AccountAvatar';
import { ActionDialog } from '../../components/account/ActionDialog';
import { PasskeyList } from '../../components/account/PasskeyList';
import { SignInPrompt } from '../../components/account/SignInPrompt';
import { ListGroup, ListRow } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { spacing } from '../../constants/tokens';
import { useAccount } from '../../hooks/account/useAccount';
import { useAccountDeletion, useSignOut } from '../../hooks/account/useLeaveAccount';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { status, address } = useAccount();
  const signOut = useSignOut();
  const deletion = useAccountDeletion();
  const [openDialog, setOpenDialog] = useState<'signOut' | 'deletion' | null>(null);

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <Column gap="md" align="center" style={styles.identity}>
        <AccountAvatar size={88} />
        <Text variant="cardTitle" align="center" style={styles.address}>
          {address ?? t('settings.unnamed')}
        </Text>
      </Column>
      {status === 'signedIn' ? <PasskeyList /> : <SignInPrompt feature="backup" isCompact />}
      <ListGroup>
        <ListRow
          icon="log-out-outline"
          title={t('signOut.action')}
          onPress={() => setOpenDialog('signOut')}
        />
        <ListRow
          icon="trash-outline"
          title={t('deletion.action')}
          isDestructive
          onPress={() => setOpenDialog('deletion')}
        />
      </ListGroup>

      {openDialog === 'signOut' && (
        <ActionDialog
          action={signOut}
          title={t('signOut.title')}
          message={t('signOut.message')}
          confirmLabel={t('signOut.action')}
          onCancel={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'deletion' && (
        <ActionDialog
          isDestructive
          action={deletion}
          title={t('deletion.title')}
          message={t('deletion.message')}
          confirmLabel={t('deletion.confirm')}
          onCancel={() => setOpenDialog(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { paddingVertical: spacing.md },
  address: { maxWidth: '100%' },
});
