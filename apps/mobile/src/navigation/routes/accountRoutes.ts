import { NotSavedScreen } from '../../screens/NotSavedScreen';

export const accountRoutes = {
  NotSaved: { screen: NotSavedScreen, options: { title: 'Not saved' }, linking: 'not-saved' },
};
