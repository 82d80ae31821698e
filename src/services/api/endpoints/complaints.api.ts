import {complaintEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const complaintsApi = connect(complaintEndpoints);
