import packageArt from '@lobehub/fluent-emoji-3d/assets/1f4e6.webp';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PortionSheet } from './PortionSheet';
import { useBarcodeLookup } from '../../hooks/food/useBarcodeLookup';
import { usePersonalFoods } from '../../hooks/food/usePersonalFoods';
import { Sheet, SheetBody } from '../ui/Sheet';
import { StateMessage } from '../ui/StateMessage';

interface BarcodeResultSheetProps {
  barcode: string;
  onLogged: () => void;
  onClose: () => void;
}

/** The portion sheet of the scanned food, or a way to add a food that is not known. */
export function BarcodeResultSheet({ barcode, onLogged, onClose }: BarcodeResultSheetProps): ReactNode {
  const { t } = useTranslation(['food', 'label']);
  const navigation = useNavigation();
  const { getUsualAmount } = usePersonalFoods();
  const food = useBarcodeLookup(barcode);

  if (food === undefined) return null;
  if (food !== null) {
    return (
      <PortionSheet
        food={food}
        initialAmount={getUsualAmount(food)}
        createdVia="barcode"
        onLogged={onLogged}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title={t('barcode.unknown.title')} isTitleHidden onClose={onClose}>
      <SheetBody>
        <StateMessage
          art={packageArt}
          title={t('barcode.unknown.title')}
          message={t('barcode.unknown.message', { code: barcode })}
          action={{
            label: t('label:photographLabel'),
            onPress: () => navigation.navigate('LabelPhoto', { barcode }),
          }}
          secondaryAction={{
            label: t('barcode.create'),
            onPress: () => navigation.navigate('FoodEditor', { barcode }),
          }}
        />
      </SheetBody>
    </Sheet>
  );
}
