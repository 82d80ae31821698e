import {statementEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const statementsApi = connect(statementEndpoints);
