import {approvalEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const approvalsApi = connect(approvalEndpoints);
