import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountAvatar } from './AccountAvatar';
import { SignInPrompt } from './SignInPrompt';
import { sizes } from '../../constants/tokens';
import { useAccount } from '../../hooks/account/useAccount';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The account card at the top of Settings. */
export function AccountSettings(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { status, address } = useAccount();
  if (status === 'signedOut') return <SignInPrompt feature="backup" isCompact />;

  return (
    <Card onPress={() => navigation.navigate('Account')}>
      <Row gap="md">
        <AccountAvatar size={sizes.touchTarget} />
        <Column grow>
          <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
            {address ?? t('settings.unnamed')}
          </Text>
          <Text variant="caption" color={status === 'expired' ? 'dangerText' : 'textSecondary'}>
            {t(status === 'expired' ? 'prompt.expired.title' : 'settings.subtitle')}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
    </Card>
  );
}
