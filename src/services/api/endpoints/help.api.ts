import {helpEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const helpApi = connect(helpEndpoints);
