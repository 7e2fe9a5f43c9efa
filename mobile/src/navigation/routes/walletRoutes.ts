import { AppearanceScreen } from '../../screens/appearance/AppearanceScreen';
import { CoinHistoryScreen } from '../../screens/wallet/CoinHistoryScreen';
import { WalletScreen } from '../../screens/wallet/WalletScreen';

export const walletRoutes = {
  Wallet: WalletScreen,
  CoinHistory: CoinHistoryScreen,
  Appearance: AppearanceScreen,
};
