import { InboxScreen } from '../../screens/InboxScreen';
import { NotificationSettingsScreen } from '../../screens/NotificationSettingsScreen';
import { WeeklySummaryScreen } from '../../screens/WeeklySummaryScreen';

export const notificationRoutes = {
  Inbox: { screen: InboxScreen, options: { title: 'Inbox' }, linking: 'inbox' },
  NotificationSettings: {
    screen: NotificationSettingsScreen,
    options: { title: 'Notifications' },
    linking: 'settings/notifications',
  },
};

export const weeklySummaryRoutes = {
  WeeklySummary: {
    screen: WeeklySummaryScreen,
    options: { title: 'Weekly summary' },
    linking: 'weekly-summaries/:monday',
  },
};
