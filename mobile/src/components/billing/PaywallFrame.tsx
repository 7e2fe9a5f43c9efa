import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenBlur } from './ScreenBlur';
import { radius, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { hideToast } from '../../hooks/app/showToast';
import { IconButton } from '../ui/IconButton';

/** A sheet with a close button over the blurred screen from which the paywall was opened. */
export function PaywallFrame({ onClose, children }: { onClose: () => void; children: ReactNode }): ReactNode {
  const { t } = useTranslation(['billing', 'common']);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useEffect(hideToast, []);

  const surface = {
    backgroundColor: colors.background,
    borderColor: colors.border,
    paddingBottom: insets.bottom + spacing.sm,
  };

  return (
    <View role="dialog" aria-modal aria-label={t('pro')} onAccessibilityEscape={onClose} style={styles.fill}>
      <ScreenBlur />
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[styles.fill, { minHeight: insets.top + spacing.sm }]}
      />
      <View style={[styles.sheet, surface]}>
        {children}
        <View style={styles.closeButton}>
          <IconButton icon="close" label={t('common:close')} onPress={onClose} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  closeButton: { position: 'absolute', top: spacing.md, right: spacing.md },
});
