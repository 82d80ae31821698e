export {catalogScreens} from './catalog.screens';
export {PartPicker} from './components/PartPicker';
export {useModelCategories} from './hooks/useCatalog';
export {useCatalogAhead} from './hooks/useCatalogAhead';
export {usePart} from './hooks/useCatalogRecord';
export {modelLookup} from './modelLookup';
