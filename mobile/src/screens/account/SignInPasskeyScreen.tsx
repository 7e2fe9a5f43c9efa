import keyArt from '@lobehub/fluent-emoji-3d/assets/1f511.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestFailure } from '../../components/account/RequestFailure';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { HeaderBar } from '../../components/ui/ScreenHeader';
import { StateMessage } from '../../components/ui/StateMessage';
import { usePasskeySignIn } from '../../hooks/account/usePasskeys';

export function SignInPasskeyScreen(): ReactNode {
  const { t } = useTranslation('account');
  const signIn = usePasskeySignIn();
  const pendingMode = signIn.isPending ? signIn.input : undefined;

  const footer = (
    <>
      <Button
        icon="finger-print"
        label={t('passkeys.signIn')}
        isLoading={pendingMode === 'signIn'}
        onPress={() => signIn.run('signIn')}
      />
      <Button
        variant="secondary"
        label={t('passkeys.signUp')}
        isLoading={pendingMode === 'signUp'}
        onPress={() => signIn.run('signUp')}
      />
    </>
  );

  return (
    <Screen header={<HeaderBar />} footer={footer}>
      <StateMessage art={keyArt} title={t('passkeys.introTitle')} message={t('passkeys.introMessage')} />
      <RequestFailure request={signIn} align="center" />
    </Screen>
  );
}
