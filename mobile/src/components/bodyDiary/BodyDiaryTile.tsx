import lockArt from '@lobehub/fluent-emoji-3d/assets/1f512.webp';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tile } from '../ui/Tile';

export function BodyDiaryTile(): ReactNode {
  const { t } = useTranslation('bodyDiary');
  const navigation = useNavigation();
  return (
    <Tile
      isStacked
      art={lockArt}
      title={t('title')}
      caption={t('tileCaption')}
      onPress={() => navigation.navigate('BodyDiary')}
    />
  );
}
