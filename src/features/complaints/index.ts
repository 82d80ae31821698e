export {complaintsScreens} from './complaints.screens';
export {formatAge, formatHeadline} from './complaints.utils';
export {ComplaintBadge} from './components/ComplaintBadge';
export {CustomerCard} from './components/ContactCards';
export {useStationLookup} from './hooks/useStationLookup';
export {useAssignment} from './hooks/useAssignment';
