import {homeEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const homeApi = connect(homeEndpoints);
