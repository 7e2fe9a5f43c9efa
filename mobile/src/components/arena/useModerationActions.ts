import {
  type ModerationTarget,
  reportNameContract,
  setBlockContract,
} from '@dayring/core/arena/socialContracts';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from './ActionMenu';
import { showToast } from '../../hooks/app/showToast';
import { useArenaMutation } from '../../hooks/arena/useArenaMutation';

/** Returns the menu actions that report and block `target`. */
export function useModerationActions(
  target: ModerationTarget,
  isBlocked = false,
): { reportAction: MenuAction; blockAction: MenuAction } {
  const { t } = useTranslation('arena');
  const report = useArenaMutation(reportNameContract, {
    onSuccess: () => showToast({ message: t('moderation.reported') }),
  });
  const block = useArenaMutation(setBlockContract);
  return {
    reportAction: {
      icon: 'flag-outline',
      title: t('moderation.report'),
      confirmation: t('moderation.reportMessage'),
      run: () => report.run({ target }),
    },
    blockAction: {
      icon: 'ban-outline',
      title: t(isBlocked ? 'moderation.unblock' : 'moderation.block'),
      confirmation: isBlocked ? undefined : t(`moderation.blockMessage.${target.kind}`),
      isDestructive: !isBlocked,
      run: () => block.run({ target, isBlocked: !isBlocked }),
    },
  };
}
