import { hasTransaction, putTransaction, type TransactionKey } from './coinTransaction';
import type { DiaryRecord, RecordChange } from '../records/diaryRecord';
import { THEME_IDS, type ThemeId } from '../settings/appearance';
import { getLocalDate, type LocalDate } from '../time/localDate';

export const SHIELD_PRICE = 200;
export const REPAIR_PRICE = 300;
export const THEME_PRICES: Record<ThemeId, number> = {
  light: 0,
  dark: 0,
  matcha: 400,
  glacier: 400,
  blossom: 600,
  dune: 600,
  forest: 800,
  ocean: 800,
  ember: 1000,
  nebula: 1200,
};

export type ShopItem =
  /** Any number of shields can be bought. `orderId` makes a repeated confirmation buy only one. */
  | { kind: 'shield'; orderId: string }
  | { kind: 'repair'; missedDate: LocalDate }
  | { kind: 'theme'; themeId: ThemeId };

export function getPrice(item: ShopItem): number {
  switch (item.kind) {
    case 'shield':
      return SHIELD_PRICE;
    case 'repair':
      return REPAIR_PRICE;
    case 'theme':
      return THEME_PRICES[item.themeId];
  }
}

export function putPurchase(item: ShopItem, now: number): RecordChange {
  return putTransaction(getPurchaseKey(item, getLocalDate(now)), -getPrice(item), now);
}

export function listOwnedThemeIds(libraryRecords: readonly DiaryRecord[]): ThemeId[] {
  return THEME_IDS.filter(
    (themeId) => THEME_PRICES[themeId] === 0 || hasTransaction(libraryRecords, getThemeKey(themeId)),
  );
}

function getThemeKey(themeId: ThemeId): TransactionKey {
  return { reason: 'theme', subject: themeId, date: null };
}

function getPurchaseKey(item: ShopItem, today: LocalDate): TransactionKey {
  switch (item.kind) {
    case 'shield':
      return { reason: 'shield', subject: item.orderId, date: today };
    case 'repair':
      // Stored on the missed date, so two devices that repair it on different days pay once.
      return { reason: 'repair', subject: item.missedDate, date: item.missedDate };
    case 'theme':
      return getThemeKey(item.themeId);
  }
}
