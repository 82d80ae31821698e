export {setLanguage} from './language.service';
export {changeProfileLanguage, updateSessionProfile} from './profile.service';
export {signIn, signOut, startSessionSync} from './session.service';
export {SignedInUser, useProfile, useSession} from './session.store';
