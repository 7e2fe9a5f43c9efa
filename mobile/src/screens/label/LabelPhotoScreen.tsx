import { parseLabelContract } from '@dayring/core/photo/label/labelContract';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LabelResult } from '../../components/label/LabelResult';
import { PhotoFlow } from '../../components/photo/PhotoFlow';
import { useServices } from '../../context/ServicesContext';

type LabelPhotoParams = {
  /** A scanned code that no food has yet. The saved food keeps it. */
  barcode?: string;
};

export function LabelPhotoScreen({ route }: StaticScreenProps<LabelPhotoParams | undefined>): ReactNode {
  const { t } = useTranslation('label');
  const navigation = useNavigation();
  const { api } = useServices();
  const barcode = route.params?.barcode;

  return (
    <PhotoFlow
      kind="label"
      recognizePhoto={async (photo) =>
        (await api.call(parseLabelContract, { photoBase64: photo.base64 })).reading
      }
      renderResult={(props) => <LabelResult {...props} barcode={barcode} />}
      manualAction={{
        label: t('typeValues'),
        onPress: () => navigation.dispatch(StackActions.replace('FoodEditor', { barcode })),
      }}
    />
  );
}
