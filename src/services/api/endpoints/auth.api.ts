import {authEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const authApi = connect(authEndpoints);
