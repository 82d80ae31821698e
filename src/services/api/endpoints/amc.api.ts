import {amcEndpoints, amcPlanEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const amcApi = connect(amcEndpoints);
export const amcPlansApi = connect(amcPlanEndpoints);
