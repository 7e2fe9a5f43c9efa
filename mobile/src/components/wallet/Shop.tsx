import { THEME_IDS } from '@dayring/core/settings/appearance';
import { listOwnedThemeIds, REPAIR_PRICE, SHIELD_PRICE, type ShopItem } from '@dayring/core/wallet/shop';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CoinAmount } from './CoinAmount';
import { PurchaseSheet } from './PurchaseSheet';
import { WALLET_ART } from '../../constants/walletArt';
import { useServices } from '../../context/ServicesContext';
import { useFormat } from '../../hooks/app/useFormat';
import { useLibrary } from '../../hooks/diary/useRecords';
import { useRepairOffer } from '../../hooks/streak/useStreak';
import { ListGroup, ListRow } from '../ui/List';

export function Shop(): ReactNode {
  const { t } = useTranslation('wallet');
  const navigation = useNavigation();
  const { createId } = useServices();
  const { formatDate } = useFormat();
  const missedDate = useRepairOffer()?.missedDate;
  const ownedThemeIds = useLibrary(listOwnedThemeIds);
  const [item, setItem] = useState<ShopItem | null>(null);

  return (
    <ListGroup title={t('shop')}>
      <ListRow
        art={WALLET_ART.shield}
        title={t('reasons.shield')}
        subtitle={t('items.shieldDetail')}
        trailing={<CoinAmount coins={SHIELD_PRICE} />}
        onPress={() => setItem({ kind: 'shield', orderId: createId() })}
      />
      <ListRow
        art={WALLET_ART.repair}
        title={t('reasons.repair')}
        subtitle={
          missedDate
            ? t('items.repairDetail', { date: formatDate(missedDate, 'dayMonth') })
            : t('items.repairUnavailable')
        }
        trailing={<CoinAmount coins={REPAIR_PRICE} />}
        onPress={missedDate ? () => setItem({ kind: 'repair', missedDate }) : undefined}
      />
      <ListRow
        art={WALLET_ART.theme}
        title={t('items.themes')}
        subtitle={t('items.themesOwned', { owned: ownedThemeIds.length, total: THEME_IDS.length })}
        onPress={() => navigation.navigate('Appearance')}
      />
      {item && <PurchaseSheet item={item} onClose={() => setItem(null)} />}
    </ListGroup>
  );
}
