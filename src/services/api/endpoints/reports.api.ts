import {reportEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const reportsApi = connect(reportEndpoints);
