import type { AchievementId } from '@dayring/core/arena/achievements';
import starArt from '@lobehub/fluent-emoji-3d/assets/1f31f.webp';
import seedlingArt from '@lobehub/fluent-emoji-3d/assets/1f331.webp';
import drumstickArt from '@lobehub/fluent-emoji-3d/assets/1f357.webp';
import plateArt from '@lobehub/fluent-emoji-3d/assets/1f37d-fe0f.webp';
import targetArt from '@lobehub/fluent-emoji-3d/assets/1f3af.webp';
import flagArt from '@lobehub/fluent-emoji-3d/assets/1f3c1.webp';
import lifterArt from '@lobehub/fluent-emoji-3d/assets/1f3cb-fe0f.webp';
import castleArt from '@lobehub/fluent-emoji-3d/assets/1f3f0.webp';
import bowArt from '@lobehub/fluent-emoji-3d/assets/1f3f9.webp';
import whaleArt from '@lobehub/fluent-emoji-3d/assets/1f433.webp';
import crownArt from '@lobehub/fluent-emoji-3d/assets/1f451.webp';
import shoeArt from '@lobehub/fluent-emoji-3d/assets/1f45f.webp';
import ghostArt from '@lobehub/fluent-emoji-3d/assets/1f47b.webp';
import diamondArt from '@lobehub/fluent-emoji-3d/assets/1f48e.webp';
import dropArt from '@lobehub/fluent-emoji-3d/assets/1f4a7.webp';
import bicepsArt from '@lobehub/fluent-emoji-3d/assets/1f4aa.webp';
import hundredArt from '@lobehub/fluent-emoji-3d/assets/1f4af.webp';
import calendarArt from '@lobehub/fluent-emoji-3d/assets/1f4c5.webp';
import chartArt from '@lobehub/fluent-emoji-3d/assets/1f4c8.webp';
import bookArt from '@lobehub/fluent-emoji-3d/assets/1f4d6.webp';
import fireArt from '@lobehub/fluent-emoji-3d/assets/1f525.webp';
import rocketArt from '@lobehub/fluent-emoji-3d/assets/1f680.webp';
import shieldArt from '@lobehub/fluent-emoji-3d/assets/1f6e1-fe0f.webp';
import handshakeArt from '@lobehub/fluent-emoji-3d/assets/1f91d.webp';
import goldArt from '@lobehub/fluent-emoji-3d/assets/1f947.webp';
import gloveArt from '@lobehub/fluent-emoji-3d/assets/1f94a.webp';
import saladArt from '@lobehub/fluent-emoji-3d/assets/1f957.webp';
import steakArt from '@lobehub/fluent-emoji-3d/assets/1f969.webp';
import robotArmArt from '@lobehub/fluent-emoji-3d/assets/1f9be.webp';
import compassArt from '@lobehub/fluent-emoji-3d/assets/1f9ed.webp';
import stopwatchArt from '@lobehub/fluent-emoji-3d/assets/23f1-fe0f.webp';
import swordsArt from '@lobehub/fluent-emoji-3d/assets/2694-fe0f.webp';
import scalesArt from '@lobehub/fluent-emoji-3d/assets/2696-fe0f.webp';
import lightningArt from '@lobehub/fluent-emoji-3d/assets/26a1.webp';
import mountainArt from '@lobehub/fluent-emoji-3d/assets/26f0-fe0f.webp';
import checkArt from '@lobehub/fluent-emoji-3d/assets/2705.webp';

export const ACHIEVEMENT_ART: Record<AchievementId, number> = {
  streak3: seedlingArt,
  streak7: fireArt,
  streak30: calendarArt,
  streak100: hundredArt,
  streak365: starArt,
  plan1: checkArt,
  plan14: compassArt,
  food1: plateArt,
  food100: saladArt,
  food1000: bookArt,
  budget7: targetArt,
  budget30: bowArt,
  protein7: drumstickArt,
  protein30: steakArt,
  water7: dropArt,
  water50: whaleArt,
  workout1: bicepsArt,
  workout10: shoeArt,
  workout25: lifterArt,
  workout100: robotArmArt,
  weighIn7: scalesArt,
  weighIn60: chartArt,
  goal50: mountainArt,
  goal100: flagArt,
  challenge1: stopwatchArt,
  challenge10: lightningArt,
  challenge50: rocketArt,
  duel1: ghostArt,
  duel10: gloveArt,
  duel50: crownArt,
  friend1: handshakeArt,
  clan1: shieldArt,
  battle1: swordsArt,
  battle5: castleArt,
  goldTier: goldArt,
  diamondTier: diamondArt,
};
