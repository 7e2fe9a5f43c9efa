import { MACRO_NAMES } from '@dayring/core/food/nutrients';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CalorieTile } from './CalorieTile';
import { MacroTile } from './MacroTile';
import { useSelectedDate } from '../../context/SelectedDateContext';
import { useLastDefined } from '../../hooks/app/useLastDefined';
import { useDayBudget } from '../../hooks/diary/useDayBudget';
import { Skeleton } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';

/** The calories and macros left on the selected day. */
export function BudgetTiles(): ReactNode {
  const navigation = useNavigation();
  const budget = useLastDefined(useDayBudget(useSelectedDate().date));

  if (budget === undefined) {
    return (
      <Column gap="sm">
        <Skeleton height={142} />
        <Skeleton height={64} />
      </Column>
    );
  }

  const openFood = (): void => navigation.navigate('Tabs', { screen: 'Food' });
  return (
    <Column gap="sm">
      <CalorieTile budget={budget} onPress={openFood} />
      <Row gap="sm" align="stretch">
        {MACRO_NAMES.map((name) => (
          <MacroTile key={name} name={name} budget={budget} onPress={openFood} />
        ))}
      </Row>
    </Column>
  );
}
