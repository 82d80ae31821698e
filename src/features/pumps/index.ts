export {PumpCard} from './components/PumpCard';
export {usePump} from './hooks/usePump';
export {pumpsScreens} from './pumps.screens';
