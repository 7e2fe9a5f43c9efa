import type { BlockKind } from '@dayring/core/blocks/dayPlan';
import snack from '@lobehub/fluent-emoji-3d/assets/1f34e.webp';
import dinner from '@lobehub/fluent-emoji-3d/assets/1f35d.webp';
import breakfast from '@lobehub/fluent-emoji-3d/assets/1f373.webp';
import workout from '@lobehub/fluent-emoji-3d/assets/1f3cb-fe0f.webp';
import water from '@lobehub/fluent-emoji-3d/assets/1f4a7.webp';
import custom from '@lobehub/fluent-emoji-3d/assets/1f4dd.webp';
import calendar from '@lobehub/fluent-emoji-3d/assets/1f5d3-fe0f.webp';
import lunch from '@lobehub/fluent-emoji-3d/assets/1f957.webp';
import weight from '@lobehub/fluent-emoji-3d/assets/2696-fe0f.webp';

export const BLOCK_ART: Record<BlockKind | 'calendar', number> = {
  weight,
  breakfast,
  lunch,
  dinner,
  snack,
  workout,
  water,
  custom,
  calendar,
};
