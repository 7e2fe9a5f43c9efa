import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { Ring } from '../ui/Ring';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** `totalCount` is 0 until the first page has arrived. */
export function RestoreProgress({
  receivedCount,
  totalCount,
}: {
  receivedCount: number;
  totalCount: number;
}): ReactNode {
  const { t } = useTranslation('sync');
  const { colors } = useTheme();
  const hasStarted = totalCount > 0;
  const percent = hasStarted ? Math.min(100, Math.floor((100 * receivedCount) / totalCount)) : 0;

  return (
    <Column grow align="center" justify="center" gap="xxl">
      <View
        accessible
        role="progressbar"
        aria-label={t('restore.title')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <Ring size={184} thickness={18} color="accent" progress={percent / 100}>
          {hasStarted ? (
            <Text variant="hero" isTabular maxFontSizeMultiplier={1}>
              {percent}%
            </Text>
          ) : (
            <ActivityIndicator aria-hidden size="large" color={colors.textSecondary} />
          )}
        </Ring>
      </View>
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {hasStarted ? t('restore.title') : t('restore.searching')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('restore.message')}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: 300 },
});
