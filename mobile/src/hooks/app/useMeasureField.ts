import type { NumberRange } from '@dayring/core/units/numberRange';
import { type Measure, stepMetricValue } from '@dayring/core/units/units';
import { useState } from 'react';

import { useFormat } from './useFormat';
import { useNumberSchema } from './useNumberSchema';

export interface MeasureFieldOptions {
  measure: Measure;
  /** `range` and `initialValue` are metric. */
  range: NumberRange;
  initialValue: number;
}

interface MeasureField {
  /** The metric value, or null while the text is invalid. */
  value: number | null;
  error: string | undefined;
  /** Props for a `NumberStepper`. */
  stepperProps: {
    text: string;
    caption: string;
    onChangeText: (text: string) => void;
    onStep: (direction: 1 | -1) => void;
  };
}

/** Holds a number that is typed in the user's unit. Untouched, it keeps `initialValue` unrounded. */
export function useMeasureField(
  { measure, range, initialValue }: MeasureFieldOptions,
  onChange?: (value: number | null) => void,
): MeasureField {
  const { units, formatInput, formatUnit } = useFormat();
  const createSchema = useNumberSchema();
  const unit = units[measure];
  const schema = createSchema(range, { unit });
  const [text, setText] = useState(formatInput(initialValue, unit));
  const [value, setValue] = useState<number | null>(initialValue);

  function changeText(newText: string): void {
    const newValue = schema.safeParse(newText).data ?? null;
    setText(newText);
    setValue(newValue);
    onChange?.(newValue);
  }

  return {
    value,
    error: value === null ? schema.safeParse(text).error?.issues[0]?.message : undefined,
    stepperProps: {
      text,
      caption: formatUnit(measure),
      onChangeText: changeText,
      onStep: (direction) =>
        changeText(formatInput(stepMetricValue(value ?? initialValue, direction, unit, range), unit)),
    },
  };
}
