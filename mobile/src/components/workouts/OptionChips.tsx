import type { ComponentProps, ReactNode } from 'react';

import { ChipGroup } from './ChipGroup';
import { Chip } from '../ui/Chip';

interface OptionChipsProps<Option> extends Pick<ComponentProps<typeof Chip>, 'variant' | 'isMultiple'> {
  label: string;
  options: readonly Option[];
  selectedOptions: readonly Option[];
  getLabel: (option: Option) => string;
  onPress: (option: Option) => unknown;
}

/** A labelled group with one chip for each option. */
export function OptionChips<Option extends string | number>(props: OptionChipsProps<Option>): ReactNode {
  const { label, options, selectedOptions, getLabel, onPress, ...chipProps } = props;
  return (
    <ChipGroup isLabelShown label={label}>
      {options.map((option) => (
        <Chip
          key={option}
          {...chipProps}
          label={getLabel(option)}
          isSelected={selectedOptions.includes(option)}
          onPress={() => onPress(option)}
        />
      ))}
    </ChipGroup>
  );
}
