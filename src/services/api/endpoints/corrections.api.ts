import {correctionEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const correctionsApi = connect(correctionEndpoints);
