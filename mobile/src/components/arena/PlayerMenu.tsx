import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, type MenuAction } from './ActionMenu';
import { useModerationActions } from './useModerationActions';

interface PlayerMenuProps {
  nickname: string;
  isBlocked?: boolean;
  /** Listed above Report and Block. */
  actions?: MenuAction[];
  onClose: () => void;
}

export function PlayerMenu({ nickname, isBlocked, actions = [], onClose }: PlayerMenuProps): ReactNode {
  const { t } = useTranslation('arena');
  const { reportAction, blockAction } = useModerationActions({ kind: 'player', nickname }, isBlocked);
  return (
    <ActionMenu
      title={isBlocked ? t('moderation.blockedPlayer') : nickname}
      actions={[...actions, reportAction, blockAction]}
      onClose={onClose}
    />
  );
}
