import {catalogEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const catalogApi = connect(catalogEndpoints);
