import { AppearanceScreen } from '../../screens/AppearanceScreen';
import { NotSavedScreen } from '../../screens/NotSavedScreen';

export const accountRoutes = {
  Appearance: { screen: AppearanceScreen, options: { title: 'Appearance' } },
  NotSaved: { screen: NotSavedScreen, options: { title: 'Not saved' }, linking: 'not-saved' },
};
