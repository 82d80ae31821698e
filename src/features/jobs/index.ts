export {CoverBadge} from './components/CoverBadge';
export {EstimateDetails} from './components/EstimateDetails';
export {EstimatePanel} from './components/EstimatePanel';
export {HeadOfficeRemark} from './components/HeadOfficeRemark';
export {LineTable} from './components/LineTable';
export {jobsScreens} from './jobs.screens';
