import {payoutEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const payoutsApi = connect(payoutEndpoints);
