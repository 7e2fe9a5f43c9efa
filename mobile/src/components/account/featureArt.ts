import trophyArt from '@lobehub/fluent-emoji-3d/assets/1f3c6.webp';
import shieldArt from '@lobehub/fluent-emoji-3d/assets/1f6e1-fe0f.webp';
import sparklesArt from '@lobehub/fluent-emoji-3d/assets/2728.webp';

/** The features that need an account. */
export const FEATURE_ART = { backup: shieldArt, arena: trophyArt, coach: sparklesArt };
