import { EditAnswerScreen } from '../../screens/profile/EditAnswerScreen';
import { EditTargetsScreen } from '../../screens/profile/EditTargetsScreen';
import { GoalsScreen } from '../../screens/profile/GoalsScreen';

export const profileRoutes = {
  Goals: GoalsScreen,
  EditAnswer: EditAnswerScreen,
  EditTargets: EditTargetsScreen,
};
