import { AlertDetailScreen } from '../../screens/AlertDetailScreen';
import { AlertHistoryScreen } from '../../screens/AlertHistoryScreen';
import { AlertNoteScreen } from '../../screens/AlertNoteScreen';
import { formOptions } from '../screenOptions';

export const alertRoutes = {
  AlertHistory: { screen: AlertHistoryScreen, options: { title: 'All alerts' }, linking: 'alerts' },
  AlertDetail: {
    screen: AlertDetailScreen,
    options: { title: 'Alert' },
    linking: 'alerts/:alertId',
  },
  AlertNote: { screen: AlertNoteScreen, options: formOptions },
};
