import { convertFromMetric } from '@dayring/core/units/units';
import { round } from 'es-toolkit';

import { useFormat } from '../app/useFormat';

interface WeightFormat {
  /** Formats a calculated weight, which has no more than one meaningful decimal. */
  formatWeight: (kg: number) => string;
  /** Formats a difference with its sign, as in "−0.4 kg". */
  formatWeightChange: (kg: number) => string;
}

export function useWeightFormat(): WeightFormat {
  const { units, formatNumber, formatUnit } = useFormat();
  const convertWeight = (kg: number): number => round(convertFromMetric(kg, units.bodyWeight), 1);
  const formatWeight = (kg: number): string =>
    `${formatNumber(convertWeight(kg), 1)}\u00A0${formatUnit('bodyWeight')}`;

  return {
    formatWeight,
    formatWeightChange: (kg) => {
      const sign = kg < 0 ? '−' : '+';
      return (convertWeight(Math.abs(kg)) === 0 ? '' : sign) + formatWeight(Math.abs(kg));
    },
  };
}
