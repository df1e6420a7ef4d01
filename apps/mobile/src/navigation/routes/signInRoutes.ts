import { SignInCodeScreen } from '../../screens/SignInCodeScreen';
import { SignInScreen } from '../../screens/SignInScreen';
import { WelcomeScreen } from '../../screens/WelcomeScreen';

export const signInRoutes = {
  Welcome: { screen: WelcomeScreen, options: { headerShown: false } },
  SignIn: { screen: SignInScreen, options: { title: 'Sign in' } },
  SignInCode: { screen: SignInCodeScreen, options: { title: 'Sign in' } },
};
