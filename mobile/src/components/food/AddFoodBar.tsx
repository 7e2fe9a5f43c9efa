import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QuickAddSheet } from './QuickAddSheet';
import { IconButton } from '../ui/IconButton';
import { SearchButton } from '../ui/SearchField';
import { Row } from '../ui/Stack';

/** The three quickest ways to log: search, a barcode and a quick entry. */
export function AddFoodBar(): ReactNode {
  const { t } = useTranslation('food');
  const navigation = useNavigation();
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);

  return (
    <Row gap="sm">
      <SearchButton label={t('addFood')} onPress={() => navigation.navigate('FoodSearch')} />
      <IconButton
        icon="barcode-outline"
        label={t('barcode.title')}
        onPress={() => navigation.navigate('Barcode')}
      />
      <IconButton icon="flash-outline" label={t('quickAdd.title')} onPress={() => setIsQuickAddOpen(true)} />
      {isQuickAddOpen && <QuickAddSheet onClose={() => setIsQuickAddOpen(false)} />}
    </Row>
  );
}
