import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequirePro } from '../../hooks/billing/useProAccess';
import { FoodShortcut } from '../food/FoodShortcut';

/** The Plate and Label buttons of the Food tab. */
export function PhotoShortcuts(): ReactNode {
  const { t } = useTranslation('photo');
  const navigation = useNavigation();
  const requirePro = useRequirePro();
  return (
    <>
      <FoodShortcut
        icon="camera-outline"
        label={t('kinds.plate.name')}
        onPress={() => requirePro() && navigation.navigate('PlatePhoto')}
      />
      <FoodShortcut
        icon="scan-outline"
        label={t('kinds.label.name')}
        onPress={() => requirePro() && navigation.navigate('LabelPhoto')}
      />
    </>
  );
}
