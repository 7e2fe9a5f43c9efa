import { BodyDiaryScreen } from '../../screens/bodyDiary/BodyDiaryScreen';

export const bodyDiaryRoutes = {
  BodyDiary: BodyDiaryScreen,
};
