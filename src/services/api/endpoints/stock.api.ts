import {stockEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const stockApi = connect(stockEndpoints);
