export {default as SearchBar} from './SearchBar';
export {default as SearchResults} from './SearchResults';
export {default as usePlaceSearch} from './hooks/usePlaceSearch';
