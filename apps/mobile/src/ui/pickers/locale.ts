import { enGB, registerTranslation } from 'react-native-paper-dates';

/** The pickers' own texts are English, like the rest of the app. */
export const PICKER_LOCALE = 'en-GB';

registerTranslation(PICKER_LOCALE, enGB);
