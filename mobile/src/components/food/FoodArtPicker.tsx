import { FOOD_ART_NAMES, type FoodArtName } from '@dayring/core/food/foodArt';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FOOD_ART } from '../../constants/foodArt';
import { radius, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { ArtTile } from '../ui/Art';
import { Icon } from '../ui/Icon';
import { Sheet, SheetBody } from '../ui/Sheet';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

/** A food's picture. Tapping it opens the others. */
export function FoodArtPicker({
  value,
  onChange,
}: {
  value: FoodArtName;
  onChange: (name: FoodArtName) => void;
}): ReactNode {
  const { t } = useTranslation('food');
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function chooseArt(name: FoodArtName): void {
    onChange(name);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable aria-label={t('editor.picture')} onPress={() => setIsOpen(true)}>
        <ArtTile source={FOOD_ART[value]} size={70} />
        <View style={[styles.editBadge, { backgroundColor: colors.primary }]}>
          <Icon name="pencil" size={12} color="onPrimary" />
        </View>
      </Touchable>
      {isOpen && (
        <Sheet title={t('editor.picture')} onClose={() => setIsOpen(false)}>
          <SheetBody>
            <Row gap="sm" justify="center" wrap>
              {FOOD_ART_NAMES.map((name, index) => (
                <Touchable
                  key={name}
                  aria-label={`${t('editor.picture')} ${index + 1}`}
                  onPress={() => chooseArt(name)}
                >
                  <ArtTile source={FOOD_ART[name]} size={50} />
                </Touchable>
              ))}
            </Row>
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  editBadge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: 6,
    borderRadius: radius.round,
  },
});
