import { type Recipient, recipientSchema } from '@dayring/core/account/credentials';
import { hasErrorCode } from '@dayring/core/api/apiError';
import { zodResolver } from '@hookform/resolvers/zod';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField, PhoneField } from '../../components/account/CredentialField';
import { RequestFailure } from '../../components/account/RequestFailure';
import { SignInStep } from '../../components/account/SignInStep';
import { Button } from '../../components/ui/Button';
import { useCodeRequest } from '../../hooks/account/useCodeSignIn';

export function SignInAddressScreen({ route }: StaticScreenProps<Pick<Recipient, 'channel'>>): ReactNode {
  const { channel } = route.params;
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const form = useForm<Recipient>({
    resolver: zodResolver(recipientSchema),
    defaultValues: { channel, address: '' },
  });

  const openCodeScreen = (recipient: Recipient): void => navigation.navigate('SignInCode', recipient);
  const codeRequest = useCodeRequest(openCodeScreen);
  const submitForm = (): Promise<unknown> => form.handleSubmit(codeRequest.run)();
  const AddressField = channel === 'email' ? EmailField : PhoneField;

  return (
    <SignInStep
      title={t(`address.${channel}.title`)}
      message={t(`address.${channel}.message`)}
      footer={<Button label={t('address.send')} isLoading={codeRequest.isPending} onPress={submitForm} />}
    >
      <AddressField
        control={form.control}
        name="address"
        autoFocus
        enterKeyHint="send"
        onChangeText={codeRequest.reset}
        onSubmitEditing={submitForm}
      />
      <RequestFailure request={codeRequest} />
      {hasErrorCode(codeRequest.error, 'rateLimited') && (
        <Button
          variant="secondary"
          label={t('address.haveCode')}
          onPress={form.handleSubmit(openCodeScreen)}
        />
      )}
      {channel === 'email' && (
        <Button
          variant="plain"
          label={t('address.usePassword')}
          onPress={() => navigation.navigate('SignInPassword', { email: form.getValues('address') })}
        />
      )}
    </SignInStep>
  );
}
