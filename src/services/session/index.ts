export {adoptLanguage, changeProfileLanguage} from './language.service';
export {keepProfile, restoreSession, signIn, signOut} from './session.service';
export {SignedInUser, useProfile, useSession} from './session.store';
