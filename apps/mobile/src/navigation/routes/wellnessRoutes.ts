import { WellnessFormScreen } from '../../screens/WellnessFormScreen';
import { formOptions } from '../screenOptions';

export const wellnessRoutes = {
  WellnessForm: {
    screen: WellnessFormScreen,
    options: { ...formOptions, title: 'How are you today?' },
  },
};
