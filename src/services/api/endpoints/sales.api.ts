import {saleEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const salesApi = connect(saleEndpoints);
