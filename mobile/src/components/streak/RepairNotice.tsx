import type { RepairOffer } from '@dayring/core/streak/repairOffer';
import { MS_PER_HOUR } from '@dayring/core/time/localDate';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WALLET_ART } from '../../constants/walletArt';
import { useClockValue } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { Notice } from '../ui/Notice';
import { PurchaseSheet } from '../wallet/PurchaseSheet';

export function RepairNotice({ missedDate, expiresAt, restoredStreak }: RepairOffer): ReactNode {
  const { t } = useTranslation('streak');
  const { formatDate } = useFormat();
  const hours = useClockValue((now) => Math.ceil((expiresAt - now) / MS_PER_HOUR));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Notice
        art={WALLET_ART.repair}
        title={t('repair.title', { streak: restoredStreak })}
        message={t('repair.message', { date: formatDate(missedDate, 'dayMonth'), hours })}
        action={{ label: t('repair.action'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <PurchaseSheet item={{ kind: 'repair', missedDate }} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
