import cameraArt from '@lobehub/fluent-emoji-3d/assets/1f4f7.webp';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BarcodeInputSheet } from '../../components/food/BarcodeInputSheet';
import { BarcodeResultSheet } from '../../components/food/BarcodeResultSheet';
import { BarcodeViewfinder } from '../../components/food/BarcodeViewfinder';
import { Button } from '../../components/ui/Button';
import { PermissionGate } from '../../components/ui/PermissionGate';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useServices } from '../../context/ServicesContext';

export function BarcodeScreen(): ReactNode {
  const { t } = useTranslation('food');
  const { haptics } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [barcode, setBarcode] = useState<string | null>(null);
  const [isTyping, setIsTyping] = useState(false);

  function acceptBarcode(code: string): void {
    haptics.play('success');
    setIsTyping(false);
    setBarcode(code);
  }

  return (
    <Screen
      header={<ScreenHeader title={t('barcode.title')} />}
      footer={
        <Button
          variant="secondary"
          icon="keypad-outline"
          label={t('barcode.typeCode')}
          onPress={() => setIsTyping(true)}
        />
      }
    >
      <PermissionGate
        name="camera"
        art={cameraArt}
        title={t('barcode.permission.title')}
        message={t('barcode.permission.message')}
      >
        <BarcodeViewfinder onScan={(code) => barcode === null && !isTyping && acceptBarcode(code)} />
      </PermissionGate>
      {isTyping && <BarcodeInputSheet onSubmit={acceptBarcode} onClose={() => setIsTyping(false)} />}
      {/* Back from the food editor, the sheet opens again and finds the new food. */}
      {barcode !== null && isFocused && (
        <BarcodeResultSheet
          barcode={barcode}
          onLogged={() => navigation.goBack()}
          onClose={() => setBarcode(null)}
        />
      )}
    </Screen>
  );
}
