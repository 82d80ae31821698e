export {catalogScreens} from './catalog.screens';
export {PartPicker} from './components/PartPicker';
export {useModelCategories} from './hooks/useCatalog';
export {useCatalogPrefetch} from './hooks/useCatalogPrefetch';
export {usePart} from './hooks/useCatalogRecord';
export {modelLookup} from './modelLookup';
