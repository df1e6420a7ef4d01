import { PaywallScreen } from '../../screens/PaywallScreen';
import { formOptions } from '../screenOptions';

export const planRoutes = {
  Paywall: { screen: PaywallScreen, options: { ...formOptions, title: 'Plans' } },
};
