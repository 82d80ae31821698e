import {flagEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const flagsApi = connect(flagEndpoints);
