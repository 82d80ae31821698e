export {jobsScreens} from './jobs.screens';
