import {auditEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const auditApi = connect(auditEndpoints);
