import type { ReactNode } from 'react';

import type { IconName } from '../ui/Icon';
import { ListGroup, ListRow } from '../ui/List';
import { Sheet, SheetBody } from '../ui/Sheet';
import type { PressHandler } from '../ui/Touchable';

export interface MenuItem {
  icon: IconName;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  onPress: PressHandler;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

/** A sheet of actions, which closes before it runs the chosen one. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  function selectItem(item: MenuItem): unknown {
    onClose();
    return item.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <SheetBody>
        <ListGroup>
          {items.map((item) => (
            <ListRow key={item.title} {...item} trailing={false} onPress={() => selectItem(item)} />
          ))}
        </ListGroup>
      </SheetBody>
    </Sheet>
  );
}
