import { themeSetting } from '@dayring/core/settings/appearance';
import { putSetting } from '@dayring/core/settings/setting';
import { findRepairOffer } from '@dayring/core/streak/repairOffer';
import { getLocalDate } from '@dayring/core/time/localDate';
import { calculateBalance } from '@dayring/core/wallet/balance';
import { getPrice, listOwnedThemeIds, putPurchase, type ShopItem } from '@dayring/core/wallet/shop';

import type { DiaryStore } from '../diary/diaryStore';
import { readLedger } from '../streak/readStreak';

export type PurchaseResult = 'bought' | 'notEnoughCoins' | 'notOnSale';

/** Pays for `item` with coins. A theme is also applied. */
export async function buyItem(diary: DiaryStore, item: ShopItem, now: number): Promise<PurchaseResult> {
  const ledger = await readLedger(diary, getLocalDate(now));
  const libraryRecords = diary.getLibraryRecords();
  if (item.kind === 'repair' && findRepairOffer(ledger, now)?.missedDate !== item.missedDate)
    return 'notOnSale';
  if (item.kind === 'theme' && listOwnedThemeIds(libraryRecords).includes(item.themeId)) return 'notOnSale';
  if (calculateBalance(ledger, libraryRecords) < getPrice(item)) return 'notEnoughCoins';

  const settingChanges = item.kind === 'theme' ? [putSetting(themeSetting, item.themeId)] : [];
  await diary.write([putPurchase(item, now), ...settingChanges]);
  return 'bought';
}
