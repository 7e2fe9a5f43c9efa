import { ExpenditureScreen } from '../../screens/progress/ExpenditureScreen';

export const progressRoutes = {
  Expenditure: ExpenditureScreen,
};
