import { WellnessEntriesScreen } from '../../screens/WellnessEntriesScreen';
import { WellnessFormScreen } from '../../screens/WellnessFormScreen';
import { formOptions } from '../screenOptions';

export const wellnessRoutes = {
  WellnessEntries: { screen: WellnessEntriesScreen, options: { title: 'Wellness entries' } },
  WellnessForm: {
    screen: WellnessFormScreen,
    options: { ...formOptions, title: 'How are you today?' },
  },
};
