import { AlertDetailScreen } from '../../screens/AlertDetailScreen';
import { AlertHistoryScreen } from '../../screens/AlertHistoryScreen';

export const alertRoutes = {
  AlertHistory: { screen: AlertHistoryScreen, options: { title: 'All alerts' }, linking: 'alerts' },
  AlertDetail: {
    screen: AlertDetailScreen,
    options: { title: 'Alert' },
    linking: 'alerts/:alertId',
  },
};
