import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import classicIcon from '../../../assets/icon.png';
import coralIcon from '../../../assets/icons/coral.png';
import matchaIcon from '../../../assets/icons/matcha.png';
import midnightIcon from '../../../assets/icons/midnight.png';
import nebulaIcon from '../../../assets/icons/nebula.png';
import oceanIcon from '../../../assets/icons/ocean.png';
import { spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { useAppIcon } from '../../hooks/settings/useAppIcon';
import { APP_ICON_IDS, type AppIconId } from '../../services/appIcon/appIcon';
import { ListGroup } from '../ui/List';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ICON_IMAGES: Record<AppIconId, number> = {
  Classic: classicIcon,
  Midnight: midnightIcon,
  Coral: coralIcon,
  Matcha: matchaIcon,
  Ocean: oceanIcon,
  Nebula: nebulaIcon,
};

export function AppIconPicker(): ReactNode {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const [activeIconId, changeIcon] = useAppIcon();

  return (
    <ListGroup title={t('appearance.icon')} footnote={t('appearance.iconNote')}>
      <Row wrap role="radiogroup" aria-label={t('appearance.icon')}>
        {APP_ICON_IDS.map((iconId) => (
          <Touchable
            key={iconId}
            role="radio"
            aria-checked={iconId === activeIconId}
            onPress={() => changeIcon(iconId)}
            style={styles.option}
          >
            <View
              aria-hidden
              style={[styles.frame, { borderColor: iconId === activeIconId ? colors.primary : colors.card }]}
            >
              <Image source={ICON_IMAGES[iconId]} style={styles.icon} />
            </View>
            <Text variant="captionStrong">{t(`appearance.icons.${iconId}`)}</Text>
          </Touchable>
        ))}
      </Row>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  option: { width: '33.3%', alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
  frame: { padding: 3, borderWidth: 2, borderRadius: 19 },
  icon: { width: 60, height: 60, borderRadius: 14 },
});
