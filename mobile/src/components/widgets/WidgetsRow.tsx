import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../ui/List';

export function WidgetsRow(): ReactNode {
  const { t } = useTranslation('widgets');
  const navigation = useNavigation();
  return (
    <ListRow icon="grid-outline" title={t('screen.title')} onPress={() => navigation.navigate('Widgets')} />
  );
}
