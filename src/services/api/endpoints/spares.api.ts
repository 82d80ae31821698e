import {spareOrderEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const sparesApi = connect(spareOrderEndpoints);
