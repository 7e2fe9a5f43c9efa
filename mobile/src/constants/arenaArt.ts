import type { Emblem } from '@dayring/core/arena/clan';
import type { DayScorePart } from '@dayring/core/arena/dayScore';
import type { ProfileScorePart } from '@dayring/core/arena/profileScore';
import type { Tier } from '@dayring/core/arena/tier';
import waveArt from '@lobehub/fluent-emoji-3d/assets/1f30a.webp';
import volcanoArt from '@lobehub/fluent-emoji-3d/assets/1f30b.webp';
import globeArt from '@lobehub/fluent-emoji-3d/assets/1f30d.webp';
import cloverArt from '@lobehub/fluent-emoji-3d/assets/1f340.webp';
import drumstickArt from '@lobehub/fluent-emoji-3d/assets/1f357.webp';
import plateArt from '@lobehub/fluent-emoji-3d/assets/1f37d-fe0f.webp';
import targetArt from '@lobehub/fluent-emoji-3d/assets/1f3af.webp';
import medalArt from '@lobehub/fluent-emoji-3d/assets/1f3c5.webp';
import trophyArt from '@lobehub/fluent-emoji-3d/assets/1f3c6.webp';
import dragonArt from '@lobehub/fluent-emoji-3d/assets/1f409.webp';
import penguinArt from '@lobehub/fluent-emoji-3d/assets/1f427.webp';
import koalaArt from '@lobehub/fluent-emoji-3d/assets/1f428.webp';
import tigerArt from '@lobehub/fluent-emoji-3d/assets/1f42f.webp';
import rabbitArt from '@lobehub/fluent-emoji-3d/assets/1f430.webp';
import catArt from '@lobehub/fluent-emoji-3d/assets/1f431.webp';
import frogArt from '@lobehub/fluent-emoji-3d/assets/1f438.webp';
import wolfArt from '@lobehub/fluent-emoji-3d/assets/1f43a.webp';
import bearArt from '@lobehub/fluent-emoji-3d/assets/1f43b.webp';
import pandaArt from '@lobehub/fluent-emoji-3d/assets/1f43c.webp';
import crownArt from '@lobehub/fluent-emoji-3d/assets/1f451.webp';
import ghostArt from '@lobehub/fluent-emoji-3d/assets/1f47b.webp';
import diamondArt from '@lobehub/fluent-emoji-3d/assets/1f48e.webp';
import platinumArt from '@lobehub/fluent-emoji-3d/assets/1f4a0.webp';
import dropArt from '@lobehub/fluent-emoji-3d/assets/1f4a7.webp';
import bicepsArt from '@lobehub/fluent-emoji-3d/assets/1f4aa.webp';
import antennaArt from '@lobehub/fluent-emoji-3d/assets/1f4e1.webp';
import magnifierArt from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import fireArt from '@lobehub/fluent-emoji-3d/assets/1f525.webp';
import sleepArt from '@lobehub/fluent-emoji-3d/assets/1f634.webp';
import rocketArt from '@lobehub/fluent-emoji-3d/assets/1f680.webp';
import barrierArt from '@lobehub/fluent-emoji-3d/assets/1f6a7.webp';
import prohibitedArt from '@lobehub/fluent-emoji-3d/assets/1f6ab.webp';
import shieldArt from '@lobehub/fluent-emoji-3d/assets/1f6e1-fe0f.webp';
import handshakeArt from '@lobehub/fluent-emoji-3d/assets/1f91d.webp';
import goldArt from '@lobehub/fluent-emoji-3d/assets/1f947.webp';
import silverArt from '@lobehub/fluent-emoji-3d/assets/1f948.webp';
import bronzeArt from '@lobehub/fluent-emoji-3d/assets/1f949.webp';
import lionArt from '@lobehub/fluent-emoji-3d/assets/1f981.webp';
import eagleArt from '@lobehub/fluent-emoji-3d/assets/1f985.webp';
import sharkArt from '@lobehub/fluent-emoji-3d/assets/1f988.webp';
import owlArt from '@lobehub/fluent-emoji-3d/assets/1f989.webp';
import foxArt from '@lobehub/fluent-emoji-3d/assets/1f98a.webp';
import gorillaArt from '@lobehub/fluent-emoji-3d/assets/1f98d.webp';
import rhinoArt from '@lobehub/fluent-emoji-3d/assets/1f98f.webp';
import swordsArt from '@lobehub/fluent-emoji-3d/assets/2694-fe0f.webp';
import scalesArt from '@lobehub/fluent-emoji-3d/assets/2696-fe0f.webp';
import lightningArt from '@lobehub/fluent-emoji-3d/assets/26a1.webp';
import checkArt from '@lobehub/fluent-emoji-3d/assets/2705.webp';

import type { ColorName } from './themes';

export const ARENA_ART = {
  ghost: ghostArt,
  trophy: trophyArt,
  swords: swordsArt,
  shield: shieldArt,
  handshake: handshakeArt,
  crown: crownArt,
  medal: medalArt,
  globe: globeArt,
  magnifier: magnifierArt,
  prohibited: prohibitedArt,
  sleep: sleepArt,
  barrier: barrierArt,
  antenna: antennaArt,
};

export const TIER_ART: Record<Tier, number> = {
  bronze: bronzeArt,
  silver: silverArt,
  gold: goldArt,
  platinum: platinumArt,
  diamond: diamondArt,
};

export const EMBLEM_ART: Record<Emblem, number> = {
  wolf: wolfArt,
  eagle: eagleArt,
  dragon: dragonArt,
  shark: sharkArt,
  gorilla: gorillaArt,
  rhino: rhinoArt,
  fire: fireArt,
  lightning: lightningArt,
  rocket: rocketArt,
  volcano: volcanoArt,
  wave: waveArt,
  clover: cloverArt,
};

export const SCORE_PART_STYLES: Record<DayScorePart | ProfileScorePart, { art: number; color: ColorName }> = {
  calories: { art: plateArt, color: 'carbs' },
  protein: { art: drumstickArt, color: 'protein' },
  water: { art: dropArt, color: 'water' },
  movement: { art: bicepsArt, color: 'success' },
  weight: { art: scalesArt, color: 'fat' },
  goal: { art: targetArt, color: 'success' },
  streak: { art: fireArt, color: 'carbs' },
  discipline: { art: checkArt, color: 'fat' },
};

const AVATAR_ART = [
  foxArt,
  bearArt,
  pandaArt,
  tigerArt,
  lionArt,
  koalaArt,
  frogArt,
  penguinArt,
  owlArt,
  rabbitArt,
  catArt,
];

/** The picture follows from the nickname, so every phone shows the same one and none is published. */
export function getAvatarArt(nickname: string): number {
  const checksum = [...nickname].reduce((total, character) => total + character.charCodeAt(0), 0);
  return AVATAR_ART[checksum % AVATAR_ART.length] ?? foxArt;
}
