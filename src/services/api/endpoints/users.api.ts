import {userEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const usersApi = connect(userEndpoints);
