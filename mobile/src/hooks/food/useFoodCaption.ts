import type { Food } from '@dayring/core/food/food';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../app/useFormat';

/** Returns a function that describes a food, as in "155 kcal per 100 g · USDA". */
export function useFoodCaption(): (food: Food, options?: { isOriginHidden: boolean }) => string {
  const { t } = useTranslation(['food', 'common']);
  const { formatKcal } = useFormat();

  return ({ brand, per100, isLiquid, source, publisher }, options) => {
    const energy = t('per100', {
      kcal: formatKcal(per100.kcal),
      unit: t(isLiquid ? 'common:units.ml' : 'common:units.g'),
    });
    const origin = source === 'catalog' ? publisher && t(`publishers.${publisher}`) : t(`sources.${source}`);
    return compact([brand, energy, !options?.isOriginHidden && origin]).join(' · ');
  };
}
