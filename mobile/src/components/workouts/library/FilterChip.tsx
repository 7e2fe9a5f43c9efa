import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../ui/Chip';
import { Sheet, SheetBody } from '../../ui/Sheet';
import { ChipGroup } from '../ChipGroup';

interface FilterChipProps<Value> {
  title: string;
  options: readonly Value[];
  value: Value | undefined;
  getLabel: (value: Value) => string;
  onChange: (value: Value | undefined) => void;
}

/** A chip that shows a filter's value and opens a sheet of its options. */
export function FilterChip<Value extends string>({
  title,
  options,
  value,
  getLabel,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const { t } = useTranslation('workouts');
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Value | undefined): void {
    onChange(option);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        isMultiple
        variant="card"
        trailingIcon="chevron-down"
        label={value === undefined ? title : getLabel(value)}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <SheetBody>
            <ChipGroup label={title}>
              <Chip
                variant="card"
                label={t('library.any')}
                isSelected={value === undefined}
                onPress={() => selectOption(undefined)}
              />
              {options.map((option) => (
                <Chip
                  key={option}
                  variant="card"
                  label={getLabel(option)}
                  isSelected={option === value}
                  onPress={() => selectOption(option)}
                />
              ))}
            </ChipGroup>
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}
