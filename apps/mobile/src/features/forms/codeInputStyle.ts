import type { TextStyle } from 'react-native';

import { fontFamilies } from '../../theme';

/** For the `TextField` of a sign-in code or an invite code. */
export const codeInputStyle: TextStyle = {
  fontFamily: fontFamilies.semiBold,
  fontSize: 24,
  letterSpacing: 6,
  textAlign: 'center',
};
