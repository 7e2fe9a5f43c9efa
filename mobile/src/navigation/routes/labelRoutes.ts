import { LabelPhotoScreen } from '../../screens/label/LabelPhotoScreen';

export const labelRoutes = {
  LabelPhoto: { screen: LabelPhotoScreen, options: { animation: 'fade' as const } },
};
