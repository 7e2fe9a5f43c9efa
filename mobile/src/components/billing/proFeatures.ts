import labelArt from '@lobehub/fluent-emoji-3d/assets/1f3f7-fe0f.webp';
import cameraArt from '@lobehub/fluent-emoji-3d/assets/1f4f8.webp';
import sparklesArt from '@lobehub/fluent-emoji-3d/assets/2728.webp';

export const PRO_FEATURES = ['plate', 'label', 'coach'] as const;
export type ProFeature = (typeof PRO_FEATURES)[number];

export const PRO_FEATURE_ART: Record<ProFeature, number> = {
  plate: cameraArt,
  label: labelArt,
  coach: sparklesArt,
};
