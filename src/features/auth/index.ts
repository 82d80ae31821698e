export type {SignedOutParams} from './auth.types';
export {LANGUAGE_OPTIONS, LanguageSwitch} from './components/LanguageSwitch';
export {ForgotPasswordScreen} from './screens/ForgotPasswordScreen';
export {SignInScreen} from './screens/SignInScreen';
