import {importEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const importsApi = connect(importEndpoints);
