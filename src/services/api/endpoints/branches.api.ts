import {branchEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const branchesApi = connect(branchEndpoints);
