import {jobEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const jobsApi = connect(jobEndpoints);
