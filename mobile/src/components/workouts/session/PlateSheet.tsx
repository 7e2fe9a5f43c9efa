import type { NumberRange } from '@dayring/core/units/numberRange';
import { convertFromMetric, convertToMetric } from '@dayring/core/units/units';
import {
  BAR_WEIGHTS,
  calculateBarLoading,
  PLATE_WEIGHTS,
  type PlateSet,
  plateSetsSetting,
} from '@dayring/core/workouts/plates';
import { round, xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/app/useFormat';
import { useNumberSchema } from '../../../hooks/app/useNumberSchema';
import { useSetting } from '../../../hooks/settings/useSetting';
import { useWorkoutFormat } from '../../../hooks/workouts/useWorkoutFormat';
import { Card } from '../../ui/Card';
import { NumberStepper } from '../../ui/NumberStepper';
import { Sheet, SheetBody } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { OptionChips } from '../OptionChips';
import { BarDiagram } from './BarDiagram';

interface PlateCalculatorProps {
  /** 0 starts from the empty bar. */
  initialWeightKg: number;
  range: NumberRange;
}

export function PlateSheet({
  onClose,
  ...calculatorProps
}: PlateCalculatorProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation('workouts');
  return (
    <Sheet title={t('plates.title')} onClose={onClose}>
      <PlateCalculator {...calculatorProps} />
    </Sheet>
  );
}

function PlateCalculator({ initialWeightKg, range }: PlateCalculatorProps): ReactNode {
  const { t } = useTranslation('workouts');
  const { unitSystem, formatInput, formatUnit } = useFormat();
  const { loadUnit, formatLoad } = useWorkoutFormat();
  const createSchema = useNumberSchema();
  const [plateSets, savePlateSets] = useSetting(plateSetsSetting);
  const plateSet = plateSets[unitSystem];
  const { barWeight, plateWeights } = plateSet;
  const [text, setText] = useState(
    initialWeightKg > 0 ? formatInput(initialWeightKg, loadUnit) : formatInput(barWeight),
  );

  const { data: weightKg, error } = createSchema(range, { unit: loadUnit }).safeParse(text);
  const targetWeight = weightKg === undefined ? barWeight : round(convertFromMetric(weightKg, loadUnit), 2);
  const { sidePlates, totalWeight } = calculateBarLoading(targetWeight, plateSet);
  const smallestStep = 2 * Math.min(...plateWeights, barWeight);

  function savePlateSet(change: Partial<PlateSet>): Promise<boolean> {
    return savePlateSets({ ...plateSets, [unitSystem]: { ...plateSet, ...change } });
  }

  return (
    <SheetBody>
      <Card gap="sm">
        <NumberStepper
          label={t('plates.weight')}
          text={text}
          caption={formatUnit('bodyWeight')}
          error={error?.issues[0]?.message}
          onChangeText={setText}
          onStep={(direction) =>
            setText(formatInput(Math.max(barWeight, totalWeight + direction * smallestStep)))
          }
        />
        <BarDiagram sidePlates={sidePlates} />
        <Text variant="bodyStrong" align="center">
          {sidePlates.length === 0
            ? t('plates.emptyBar')
            : t('plates.perSide', { plates: sidePlates.map((weight) => formatInput(weight)).join(' + ') })}
        </Text>
        {totalWeight !== targetWeight && (
          <Text variant="caption" color="textSecondary" align="center">
            {t('plates.closest', { load: formatLoad(convertToMetric(totalWeight, loadUnit)) })}
          </Text>
        )}
      </Card>
      <OptionChips
        variant="card"
        label={t('plates.bar')}
        options={BAR_WEIGHTS[unitSystem]}
        selectedOptions={[barWeight]}
        getLabel={(weight) => formatInput(weight)}
        onPress={(weight) => savePlateSet({ barWeight: weight })}
      />
      <OptionChips
        isMultiple
        variant="card"
        label={t('plates.available')}
        options={PLATE_WEIGHTS[unitSystem]}
        selectedOptions={plateWeights}
        getLabel={(weight) => formatInput(weight)}
        onPress={(weight) => savePlateSet({ plateWeights: xor(plateWeights, [weight]) })}
      />
    </SheetBody>
  );
}
