import { normalizeBarcode } from '@dayring/core/food/barcode';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { THEMES } from '../../constants/themes';
import { radius, spacing } from '../../constants/tokens';
import { useServices } from '../../context/ServicesContext';
import { ThemeProvider } from '../../context/ThemeContext';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const { colors } = THEMES.dark;

/** The camera with an aiming frame. `onScan` gets only codes whose check digit is right. */
export function BarcodeViewfinder({ onScan }: { onScan: (barcode: string) => void }): ReactNode {
  const { t } = useTranslation('food');
  const { barcodeScanner } = useServices();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);

  function handleScan(code: string, format: string): void {
    const barcode = normalizeBarcode(code, format);
    if (barcode !== null) onScan(barcode);
  }

  return (
    <ThemeProvider theme={THEMES.dark}>
      <View style={styles.viewfinder}>
        {isFocused && <barcodeScanner.View isTorchOn={isTorchOn} onScan={handleScan} />}
        <Text variant="captionStrong" align="center" style={styles.hint}>
          {t('barcode.hint')}
        </Text>
        <View style={styles.frame}>
          <View style={styles.scanLine} />
        </View>
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          variant={isTorchOn ? 'primary' : 'fill'}
          size={52}
          label={t('barcode.torch')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xl,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  hint: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.button,
    backgroundColor: colors.scrim,
  },
  frame: {
    alignSelf: 'stretch',
    aspectRatio: 1.7,
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radius.card,
    borderColor: colors.text,
    pointerEvents: 'none',
  },
  scanLine: { height: 2, marginHorizontal: spacing.lg, backgroundColor: colors.accent },
});
