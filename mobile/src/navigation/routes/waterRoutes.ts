import { WaterScreen } from '../../screens/water/WaterScreen';

export const waterRoutes = { Water: { screen: WaterScreen, linking: 'water' } };
