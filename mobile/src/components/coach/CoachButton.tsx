import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui/IconButton';

export function CoachButton(): ReactNode {
  const { t } = useTranslation('coach');
  const navigation = useNavigation();
  return <IconButton icon="sparkles" label={t('title')} onPress={() => navigation.navigate('Coach')} />;
}
