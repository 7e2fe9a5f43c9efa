import { LogWaterScreen } from '../../screens/widgets/LogWaterScreen';
import { LogWeightScreen } from '../../screens/widgets/LogWeightScreen';
import { WidgetsScreen } from '../../screens/widgets/WidgetsScreen';

export const widgetsRoutes = {
  Widgets: { screen: WidgetsScreen, linking: 'widgets' },
  LogWater: { screen: LogWaterScreen, linking: 'log/water' },
  LogWeight: { screen: LogWeightScreen, linking: 'log/weight' },
};
