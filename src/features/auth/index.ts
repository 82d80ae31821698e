export {LanguageSwitch} from './components/LanguageSwitch';
export {SignInScreen} from './screens/SignInScreen';
