export {checkGeocoderAddress, checkTileAddress} from './checkAddress';
export {loadCityList} from './cities/list';
export {liveResults, NO_RESULTS} from './liveResults';
export {describeRecipients, geocoderAddresses} from './recipients';
export {searchPlaces, suggestAtOnce} from './searchPlaces';
