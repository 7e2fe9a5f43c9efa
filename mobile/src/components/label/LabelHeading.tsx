import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius } from '../../constants/tokens';
import type { LabelFigures } from '../../hooks/label/useLabelFigures';
import { getPhotoUri, type Photo } from '../../services/photoPicker/photoPicker';
import { IconButton } from '../ui/IconButton';
import { Sheet, SheetBody } from '../ui/Sheet';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Says how much is left to check, and opens the uncropped photo to check it against. */
export function LabelHeading({ photo, figures }: { photo: Photo; figures: LabelFigures }): ReactNode {
  const { t } = useTranslation('label');
  const [isPhotoOpen, setIsPhotoOpen] = useState(false);
  const warningCount = ([...figures.nutrientNames, 'servingGrams'] as const).filter(
    (name) => figures.getWarning(name) !== null,
  ).length;

  return (
    <Row gap="sm">
      <Column grow>
        <Text variant="heading" role="heading">
          {warningCount > 0 ? t('checkCount', { count: warningCount }) : t('title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('subtitle')}
        </Text>
      </Column>
      <IconButton icon="expand-outline" label={t('showPhoto')} onPress={() => setIsPhotoOpen(true)} />
      {isPhotoOpen && (
        <Sheet title={t('photo')} onClose={() => setIsPhotoOpen(false)}>
          <SheetBody>
            <Image
              source={{ uri: getPhotoUri(photo) }}
              accessibilityLabel={t('photo')}
              cachePolicy="none"
              style={[styles.photo, { aspectRatio: photo.width / photo.height }]}
            />
          </SheetBody>
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: radius.button },
});
