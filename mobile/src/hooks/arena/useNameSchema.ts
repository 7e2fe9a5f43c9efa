import { createNameSchema } from '@dayring/core/arena/names';
import type { NumberRange } from '@dayring/core/units/numberRange';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

export function useNameSchema(lengthRange: NumberRange): z.ZodType<string, string> {
  const { t } = useTranslation('arena');
  return createNameSchema(lengthRange, (error) => t(`nameErrors.${error}`, { ...lengthRange }));
}
