import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RequestFailure } from './RequestFailure';
import { radius, sizes } from '../../constants/tokens';
import { useProviderSignIn, useSignInMethods } from '../../hooks/account/useSignInMethods';
import { Button } from '../ui/Button';
import { Skeleton } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';

const PROVIDER_NAMES = { 'apple.com': 'apple', 'google.com': 'google' } as const;

export function SignInButtons(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const methods = useSignInMethods();
  const signIn = useProviderSignIn();

  return (
    <Column gap="sm">
      <RequestFailure request={signIn.error ? signIn : methods} align="center" />
      {methods.providerIds.map((providerId, index) => (
        <Button
          key={providerId}
          variant={index === 0 ? 'primary' : 'secondary'}
          icon={`logo-${PROVIDER_NAMES[providerId]}`}
          label={t(`methods.${PROVIDER_NAMES[providerId]}`)}
          isLoading={signIn.isPending && signIn.input === providerId}
          onPress={() => signIn.run(providerId)}
        />
      ))}
      <Button
        variant={methods.providerIds.length === 0 ? 'primary' : 'secondary'}
        icon="mail"
        label={t('methods.email')}
        onPress={() => navigation.navigate('SignInAddress', { channel: 'email' })}
      />
      <Row gap="sm">
        {methods.isPending && <Skeleton height={sizes.control} borderRadius={radius.button} />}
        {methods.hasPhone && (
          <Button
            variant="secondary"
            icon="call"
            label={t('methods.phone')}
            onPress={() => navigation.navigate('SignInAddress', { channel: 'phone' })}
            style={styles.halfButton}
          />
        )}
        {methods.hasPasskey && (
          <Button
            variant="secondary"
            icon="finger-print"
            label={t('methods.passkey')}
            onPress={() => navigation.navigate('SignInPasskey')}
            style={styles.halfButton}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  halfButton: { flex: 1 },
});
