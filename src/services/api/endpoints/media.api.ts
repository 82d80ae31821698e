import {mediaEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const mediaApi = connect(mediaEndpoints);
