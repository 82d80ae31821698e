import {pumpEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const pumpsApi = connect(pumpEndpoints);
