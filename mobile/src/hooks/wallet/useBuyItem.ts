import type { ShopItem } from '@dayring/core/wallet/shop';
import { attemptAsync } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useDiary } from '../../context/DiaryContext';
import { useServices } from '../../context/ServicesContext';
import { buyItem } from '../../stores/wallet/buyItem';
import { showErrorToast, showToast } from '../app/showToast';

/** The returned function shows how the purchase ended. */
export function useBuyItem(): (item: ShopItem) => Promise<void> {
  const { t } = useTranslation(['wallet', 'common']);
  const { clock, haptics } = useServices();
  const diary = useDiary();

  return async (item) => {
    const [, result] = await attemptAsync(() => buyItem(diary, item, clock.getNow()));
    haptics.play(result === 'bought' ? 'success' : 'error');
    if (result === 'bought') return showToast({ message: t(`purchase.${item.kind}`) });
    showErrorToast(result === null ? t('common:saveFailed') : t(`purchase.${result}`));
  };
}
