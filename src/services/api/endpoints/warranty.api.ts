import {warrantyEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const warrantyApi = connect(warrantyEndpoints);
