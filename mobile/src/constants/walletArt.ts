import type { TransactionReason } from '@dayring/core/wallet/coinTransaction';
import paletteArt from '@lobehub/fluent-emoji-3d/assets/1f3a8.webp';
import medalArt from '@lobehub/fluent-emoji-3d/assets/1f3c5.webp';
import trophyArt from '@lobehub/fluent-emoji-3d/assets/1f3c6.webp';
import ghostArt from '@lobehub/fluent-emoji-3d/assets/1f47b.webp';
import dropArt from '@lobehub/fluent-emoji-3d/assets/1f4a7.webp';
import bicepsArt from '@lobehub/fluent-emoji-3d/assets/1f4aa.webp';
import flameArt from '@lobehub/fluent-emoji-3d/assets/1f525.webp';
import shieldArt from '@lobehub/fluent-emoji-3d/assets/1f6e1-fe0f.webp';
import bandageArt from '@lobehub/fluent-emoji-3d/assets/1fa79.webp';
import coinArt from '@lobehub/fluent-emoji-3d/assets/1fa99.webp';
import swordsArt from '@lobehub/fluent-emoji-3d/assets/2694-fe0f.webp';

export const WALLET_ART: Record<TransactionReason | 'coin', number> = {
  coin: coinArt,
  daySuccess: flameArt,
  waterTarget: dropArt,
  workout: bicepsArt,
  challengeAttempt: trophyArt,
  duelWin: ghostArt,
  achievement: medalArt,
  battleWin: swordsArt,
  shield: shieldArt,
  repair: bandageArt,
  theme: paletteArt,
};
