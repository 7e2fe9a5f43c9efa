import cameraArt from '@lobehub/fluent-emoji-3d/assets/1f4f8.webp';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { useProAccess, useRequirePro } from '../../hooks/billing/useProAccess';
import { Art } from '../ui/Art';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function PhotoTile(): ReactNode {
  const { t } = useTranslation('photo');
  const navigation = useNavigation();
  const { gradient } = useTheme();
  const { isPro } = useProAccess();
  const requirePro = useRequirePro();

  return (
    <Touchable
      aria-label={t('tile.title')}
      onPress={() => requirePro() && navigation.navigate('PlatePhoto')}
      style={styles.tile}
    >
      <LinearGradient colors={gradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.surface}>
        <Row justify="space-between" align="flex-start">
          <Art source={cameraArt} />
          {!isPro && <Icon name="lock-closed" size={17} />}
        </Row>
        <Column>
          <Text variant="cardTitle">{t('tile.title')}</Text>
          <Text variant="caption">{t('tile.caption')}</Text>
        </Column>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  surface: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: 14,
    borderRadius: radius.card,
  },
});
