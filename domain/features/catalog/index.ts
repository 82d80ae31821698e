export * from './catalog.contract';
export * from './catalog.records';
export * from './openCatalog';
export {packCatalog, PackedCatalog} from './packedCatalog';
export {MIN_SEARCH_LENGTH} from './search/searchIndex';
