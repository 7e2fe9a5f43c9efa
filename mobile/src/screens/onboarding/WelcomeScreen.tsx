import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReturningUserButton } from '../../components/account/ReturningUserButton';
import { UnreadableDataNotice } from '../../components/diary/UnreadableDataNotice';
import { WelcomeArt } from '../../components/onboarding/WelcomeArt';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation(['onboarding', 'common']);
  const navigation = useNavigation();

  const footer = (
    <>
      <Button label={t('welcome.start')} onPress={() => navigation.navigate('Onboarding')} />
      <ReturningUserButton />
    </>
  );

  return (
    <Screen footer={footer}>
      <UnreadableDataNotice />
      <Column grow gap="xl" align="center" justify="center">
        <WelcomeArt />
        <Column gap="sm">
          <Text role="heading" variant="hero" align="center">
            {t('common:appName')}
          </Text>
          <Text variant="heading" align="center">
            {t('welcome.title')}
          </Text>
          <Text color="textSecondary" align="center">
            {t('welcome.subtitle')}
          </Text>
        </Column>
      </Column>
    </Screen>
  );
}
