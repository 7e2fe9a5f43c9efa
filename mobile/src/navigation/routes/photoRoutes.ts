import { PlatePhotoScreen } from '../../screens/photo/PlatePhotoScreen';

export const photoRoutes = {
  // The plate and label screens replace each other, which should look like one screen changing its mode.
  PlatePhoto: { screen: PlatePhotoScreen, linking: 'photo', options: { animation: 'fade' } },
} as const;
