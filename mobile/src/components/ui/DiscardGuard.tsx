import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { DiscardDialog } from './DiscardDialog';

/** Asks before the user leaves a screen whose form has unsaved changes. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  if (blockedAction === null) return null;

  return (
    <DiscardDialog
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
