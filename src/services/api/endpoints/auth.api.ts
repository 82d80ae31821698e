import {authEndpoints, recoveryEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const authApi = connect(authEndpoints);
export const recoveryApi = connect(recoveryEndpoints);
