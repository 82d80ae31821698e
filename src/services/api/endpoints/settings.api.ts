import {settingsEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const settingsApi = connect(settingsEndpoints);
