import { getWaterPresetMl } from '@dayring/core/water/waterPresets';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FOOD_ART } from '../../constants/foodArt';
import { spacing } from '../../constants/tokens';
import { useSelectedDate } from '../../context/SelectedDateContext';
import { useFormat } from '../../hooks/app/useFormat';
import { useLastDefined } from '../../hooks/app/useLastDefined';
import { useWaterActions } from '../../hooks/water/useWaterActions';
import { useWaterProgress } from '../../hooks/water/useWaterProgress';
import { Art } from '../ui/Art';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Skeleton } from '../ui/Skeleton';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const TILE_HEIGHT = 112;

export function WaterTile(): ReactNode {
  const { t } = useTranslation('water');
  const navigation = useNavigation();
  const { unitSystem, formatMeasure, formatMeasureValue } = useFormat();
  const { date } = useSelectedDate();
  const water = useLastDefined(useWaterProgress(date));
  const { addWater } = useWaterActions();

  if (water === undefined) {
    return (
      <Column grow>
        <Skeleton height={TILE_HEIGHT} />
      </Column>
    );
  }

  const glassMl = getWaterPresetMl('glass', unitSystem);
  const amount = formatMeasureValue('volume', water.totalMl);
  const target = formatMeasure('volume', water.targetMl);

  return (
    <Column grow>
      <Card
        onPress={() => navigation.navigate('Water')}
        label={t('tileLabel', { amount, target })}
        style={styles.tile}
      >
        <Art source={FOOD_ART.water} />
        <Column gap="xs" aria-hidden>
          <Text variant="cardTitle">
            {amount}
            <Text variant="caption" color="textSecondary">{` /\u00A0${target}`}</Text>
          </Text>
          <ProgressBar progress={water.totalMl / water.targetMl} color="water" label={t('title')} />
        </Column>
      </Card>
      <View style={styles.addButton}>
        <IconButton
          icon="add"
          variant="primary"
          label={t('addAmount', { amount: formatMeasure('volume', glassMl) })}
          onPress={() => addWater(date, glassMl)}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: TILE_HEIGHT,
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: 14,
  },
  addButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
