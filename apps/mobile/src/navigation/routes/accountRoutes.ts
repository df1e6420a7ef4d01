import { AppearanceScreen } from '../../screens/AppearanceScreen';
import { DeleteAccountScreen } from '../../screens/DeleteAccountScreen';
import { NotSavedScreen } from '../../screens/NotSavedScreen';
import { PasskeysScreen } from '../../screens/PasskeysScreen';
import { PrivacyScreen } from '../../screens/PrivacyScreen';
import { ProfileScreen } from '../../screens/ProfileScreen';
import { formOptions } from '../screenOptions';

export const accountRoutes = {
  Appearance: { screen: AppearanceScreen, options: { title: 'Appearance' } },
  DeleteAccount: { screen: DeleteAccountScreen, options: { title: 'Delete account' } },
  NotSaved: { screen: NotSavedScreen, options: { title: 'Not saved' }, linking: 'not-saved' },
  Passkeys: { screen: PasskeysScreen, options: { title: 'Passkeys' } },
  Privacy: { screen: PrivacyScreen, options: { title: 'Privacy' } },
  Profile: { screen: ProfileScreen, options: { ...formOptions, title: 'Your profile' } },
};
