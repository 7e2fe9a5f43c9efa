import {
  emailSchema,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
  passwordSchema,
} from '@dayring/core/account/credentials';
import { zodResolver } from '@hookform/resolvers/zod';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EmailField, PasswordField } from '../../components/account/CredentialField';
import { RequestFailure } from '../../components/account/RequestFailure';
import { SignInStep } from '../../components/account/SignInStep';
import { Button } from '../../components/ui/Button';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { type SignInMode, usePasswordSignIn } from '../../hooks/account/usePasswordSignIn';

const MODES: SignInMode[] = ['signIn', 'signUp'];

const FORM_SCHEMAS = {
  signIn: z.object({ email: emailSchema, password: passwordSchema }),
  signUp: z.object({ email: emailSchema, password: newPasswordSchema }),
};

export function SignInPasswordScreen({ route }: StaticScreenProps<{ email: string }>): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const [mode, setMode] = useState<SignInMode>('signIn');
  const signIn = usePasswordSignIn(mode);
  const form = useForm({
    resolver: zodResolver(FORM_SCHEMAS[mode]),
    defaultValues: { email: route.params.email, password: '' },
  });
  const submitForm = (): Promise<unknown> => form.handleSubmit(signIn.run)();

  function changeMode(nextMode: SignInMode): void {
    setMode(nextMode);
    form.clearErrors();
    signIn.reset();
  }

  return (
    <SignInStep
      title={t('password.title')}
      footer={<Button label={t(`password.${mode}`)} isLoading={signIn.isPending} onPress={submitForm} />}
    >
      <SegmentedControl
        label={t('password.title')}
        options={MODES.map((value) => ({ value, label: t(`password.${value}`) }))}
        value={mode}
        onChange={changeMode}
      />
      <EmailField
        control={form.control}
        name="email"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={signIn.reset}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        placeholder={mode === 'signUp' ? t('password.placeholder', { min: MIN_PASSWORD_LENGTH }) : undefined}
        autoComplete={mode === 'signUp' ? 'new-password' : 'current-password'}
        enterKeyHint="done"
        onChangeText={signIn.reset}
        onSubmitEditing={submitForm}
      />
      <RequestFailure request={signIn} />
      {mode === 'signIn' && (
        <Button
          variant="plain"
          label={t('password.forgot')}
          onPress={() => navigation.navigate('PasswordReset', { email: form.getValues('email') })}
        />
      )}
    </SignInStep>
  );
}
