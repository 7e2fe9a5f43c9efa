import { CODE_LIFETIME_MINUTES } from '@dayring/core/account/codeLimits';
import { CODE_LENGTH, type Recipient } from '@dayring/core/account/credentials';
import { hasErrorCode } from '@dayring/core/api/apiError';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeInput } from '../../components/account/CodeInput';
import { RequestFailure } from '../../components/account/RequestFailure';
import { SignInStep } from '../../components/account/SignInStep';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useCodeRequest, useCodeSignIn } from '../../hooks/account/useCodeSignIn';
import { useResendCountdown } from '../../hooks/account/useResendCountdown';
import { showToast } from '../../hooks/app/showToast';

export function SignInCodeScreen({ route }: StaticScreenProps<Recipient>): ReactNode {
  const recipient = route.params;
  const { t } = useTranslation('account');
  const [code, setCode] = useState('');
  const countdown = useResendCountdown();
  const signIn = useCodeSignIn(recipient);
  const wasRefused = hasErrorCode(signIn.error, 'refused');

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) signIn.run(nextCode);
    else signIn.reset();
  }

  const codeRequest = useCodeRequest(() => {
    changeCode('');
    countdown.restart();
    showToast({ message: t('code.resent') });
  });

  return (
    <SignInStep
      title={t('code.title')}
      message={t('code.message', { address: recipient.address, minutes: CODE_LIFETIME_MINUTES })}
      footer={
        <Button
          label={t('signIn')}
          disabled={code.length < CODE_LENGTH || wasRefused}
          isLoading={signIn.isPending}
          onPress={() => signIn.run(code)}
        />
      }
    >
      <CodeInput code={code} hasError={wasRefused} onChange={changeCode} />
      <RequestFailure request={signIn} align="center" />
      {countdown.remainingSeconds > 0 ? (
        <Text variant="caption" color="textSecondary" align="center" isTabular>
          {t('code.resendIn', { seconds: countdown.remainingSeconds })}
        </Text>
      ) : (
        <Button
          variant="plain"
          label={t('code.resend')}
          isLoading={codeRequest.isPending}
          onPress={() => codeRequest.run(recipient)}
        />
      )}
      <RequestFailure request={codeRequest} align="center" />
    </SignInStep>
  );
}
