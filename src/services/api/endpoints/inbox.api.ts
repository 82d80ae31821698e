import {inboxEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const inboxApi = connect(inboxEndpoints);
