export {CoverBadge} from './components/CoverBadge';
export {EstimateLines} from './components/EstimateLines';
export {EstimatePanel} from './components/EstimatePanel';
export {HeadOfficeRemark} from './components/HeadOfficeRemark';
export {LineTable} from './components/LineTable';
export {NoteWithPhotos} from './components/NoteWithPhotos';
export {jobsScreens} from './jobs.screens';
