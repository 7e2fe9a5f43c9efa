import { type ReactNode, useState } from 'react';

import { ConfirmDialog } from '../ui/ConfirmDialog';
import type { IconName } from '../ui/Icon';
import { ListGroup, ListRow } from '../ui/List';
import { Sheet, SheetBody } from '../ui/Sheet';

export interface MenuAction {
  icon: IconName;
  title: string;
  /** When set, the action runs only after a dialog with this message has been confirmed. */
  confirmation?: string;
  isDestructive?: boolean;
  /** Resolves to whether it succeeded. The menu stays open when it did not. */
  run: () => Promise<boolean>;
}

interface ActionMenuProps {
  title: string;
  actions: MenuAction[];
  onClose: () => void;
}

export function ActionMenu({ title, actions, onClose }: ActionMenuProps): ReactNode {
  const [selectedAction, setSelectedAction] = useState<MenuAction | null>(null);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(action: MenuAction): Promise<void> {
    setIsRunning(true);
    const isSuccessful = await action.run();
    setIsRunning(false);
    if (isSuccessful) onClose();
  }

  if (selectedAction?.confirmation) {
    return (
      <ConfirmDialog
        title={title}
        message={selectedAction.confirmation}
        confirmLabel={selectedAction.title}
        isDestructive={selectedAction.isDestructive}
        isLoading={isRunning}
        onConfirm={() => runAction(selectedAction)}
        onCancel={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <SheetBody>
        <ListGroup>
          {actions.map((action) => (
            <ListRow
              key={action.title}
              icon={action.icon}
              title={action.title}
              isDestructive={action.isDestructive}
              trailing={false}
              onPress={() => (action.confirmation ? setSelectedAction(action) : runAction(action))}
            />
          ))}
        </ListGroup>
      </SheetBody>
    </Sheet>
  );
}
