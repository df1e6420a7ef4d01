import { ImportScreen } from '../../screens/ImportScreen';
import { formOptions } from '../screenOptions';

export const importRoutes = {
  Import: { screen: ImportScreen, options: { ...formOptions, title: 'Import' } },
};
