import { getPrice, type ShopItem } from '@dayring/core/wallet/shop';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WALLET_ART } from '../../constants/walletArt';
import { useFormat } from '../../hooks/app/useFormat';
import { useBuyItem } from '../../hooks/wallet/useBuyItem';
import { useWallet } from '../../hooks/wallet/useWallet';
import { ThemeSample } from '../appearance/ThemeSample';
import { Button } from '../ui/Button';
import { Sheet, SheetBody } from '../ui/Sheet';
import { StateMessage } from '../ui/StateMessage';
import { Text } from '../ui/Text';

export function PurchaseSheet({ item, onClose }: { item: ShopItem; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['wallet', 'settings']);
  const buyItem = useBuyItem();
  const balance = useWallet()?.balance ?? 0;
  const price = getPrice(item);
  const title =
    item.kind === 'theme' ? t(`settings:appearance.themes.${item.themeId}`) : t(`reasons.${item.kind}`);

  const footer = (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        {balance < price
          ? t('purchase.shortfall', { count: price - balance })
          : t('purchase.balance', { coins: t('coinCount', { count: balance }) })}
      </Text>
      <Button
        label={t('purchase.buy', { count: price })}
        disabled={balance < price}
        onPress={() => buyItem(item).then(onClose)}
      />
    </>
  );

  return (
    <Sheet title={title} isTitleHidden={item.kind !== 'theme'} onClose={onClose}>
      <SheetBody footer={footer}>
        <ItemDescription item={item} />
      </SheetBody>
    </Sheet>
  );
}

function ItemDescription({ item }: { item: ShopItem }): ReactNode {
  const { t } = useTranslation('wallet');
  const { formatDate } = useFormat();

  if (item.kind === 'theme') {
    return (
      <>
        <Text color="textSecondary">{t('items.themeDetail')}</Text>
        <ThemeSample themeId={item.themeId} />
      </>
    );
  }
  const message =
    item.kind === 'shield'
      ? t('items.shieldDetail')
      : t('items.repairDetail', { date: formatDate(item.missedDate, 'dayMonth') });
  return <StateMessage art={WALLET_ART[item.kind]} title={t(`reasons.${item.kind}`)} message={message} />;
}
