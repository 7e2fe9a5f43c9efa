import type { Setting } from '@dayring/core/settings/setting';
import { type ReactNode, useState } from 'react';

import { useSetting } from '../../hooks/settings/useSetting';
import type { IconName } from '../ui/Icon';
import { ChoiceRow, ListGroup, ListRow } from '../ui/List';
import { Sheet, SheetBody } from '../ui/Sheet';

interface SettingPickerRowProps<Value> {
  icon: IconName;
  title: string;
  setting: Setting<Value>;
  options: readonly { value: Value; label: string }[];
}

/** A settings row that shows the current choice and opens a sheet with the others. */
export function SettingPickerRow<Value extends string | number>(
  props: SettingPickerRowProps<Value>,
): ReactNode {
  const { icon, title, setting, options } = props;
  const [currentValue, saveValue] = useSetting(setting);
  const [isOpen, setIsOpen] = useState(false);

  async function chooseValue(value: Value): Promise<void> {
    if (await saveValue(value)) setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find(({ value }) => value === currentValue)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <SheetBody>
            <ListGroup>
              {options.map(({ value, label }) => (
                <ChoiceRow
                  key={value}
                  title={label}
                  isSelected={value === currentValue}
                  onPress={() => chooseValue(value)}
                />
              ))}
            </ListGroup>
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}
