import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SignInButtons } from '../../components/account/SignInButtons';
import { SignInHero } from '../../components/account/SignInHero';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { HeaderBar } from '../../components/ui/ScreenHeader';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useAccount } from '../../hooks/account/useAccount';
import { useCloseSignIn } from '../../hooks/account/useSignInNavigation';

type SignInScreenProps = StaticScreenProps<{ isOptional?: boolean; isReturning?: boolean } | undefined>;

/** The first screen of the sign-in flow. It closes the whole flow once any method has succeeded. */
export function SignInScreen({ route }: SignInScreenProps): ReactNode {
  const { isOptional, isReturning } = route.params ?? {};
  const { t } = useTranslation(['account', 'common']);
  const { status } = useAccount();
  const closeSignIn = useCloseSignIn();

  const handleSignedIn = useEffectEvent(closeSignIn);
  useEffect(() => {
    if (status === 'signedIn') handleSignedIn();
  }, [status]);

  const header = isOptional ? (
    <Row justify="flex-end">
      <Button variant="plain" label={t('common:notNow')} onPress={closeSignIn} />
    </Row>
  ) : (
    <HeaderBar onBack={closeSignIn} />
  );

  return (
    <Screen header={header}>
      <Column gap="xl" justify="center" style={styles.introduction}>
        <SignInHero />
        <Column gap="sm">
          <Text role="heading" variant="title" align="center">
            {t(isReturning ? 'methods.returningTitle' : 'methods.title')}
          </Text>
          <Text color="textSecondary" align="center">
            {t(isReturning ? 'methods.returningMessage' : 'methods.message')}
          </Text>
        </Column>
      </Column>
      <SignInButtons />
      <Text variant="caption" color="textSecondary" align="center">
        {t('methods.privacy')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1 },
});
