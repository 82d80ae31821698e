import {profileEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const profileApi = connect(profileEndpoints);
