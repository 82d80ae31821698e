import {exportEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const exportsApi = connect(exportEndpoints);
