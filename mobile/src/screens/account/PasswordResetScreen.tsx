import { emailSchema } from '@dayring/core/account/credentials';
import { zodResolver } from '@hookform/resolvers/zod';
import mailboxArt from '@lobehub/fluent-emoji-3d/assets/1f4ec.webp';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EmailField } from '../../components/account/CredentialField';
import { RequestFailure } from '../../components/account/RequestFailure';
import { SignInStep } from '../../components/account/SignInStep';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { HeaderBar } from '../../components/ui/ScreenHeader';
import { StateMessage } from '../../components/ui/StateMessage';
import { usePasswordReset } from '../../hooks/account/usePasswordSignIn';

const formSchema = z.object({ email: emailSchema });

export function PasswordResetScreen({ route }: StaticScreenProps<{ email: string }>): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const resetRequest = usePasswordReset();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: route.params });
  const submitForm = (): Promise<unknown> => form.handleSubmit(({ email }) => resetRequest.run(email))();

  if (resetRequest.isSuccess) {
    return (
      <Screen
        header={<HeaderBar />}
        footer={<Button label={t('reset.backToSignIn')} onPress={() => navigation.goBack()} />}
      >
        <StateMessage
          art={mailboxArt}
          title={t('reset.sentTitle')}
          message={t('reset.sentMessage', { email: resetRequest.input ?? '' })}
        />
      </Screen>
    );
  }

  return (
    <SignInStep
      title={t('reset.title')}
      message={t('reset.message')}
      footer={<Button label={t('reset.send')} isLoading={resetRequest.isPending} onPress={submitForm} />}
    >
      <EmailField
        control={form.control}
        name="email"
        autoFocus
        enterKeyHint="send"
        onChangeText={resetRequest.reset}
        onSubmitEditing={submitForm}
      />
      <RequestFailure request={resetRequest} />
    </SignInStep>
  );
}
