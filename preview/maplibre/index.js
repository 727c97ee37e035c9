// Stands in for @maplibre/maplibre-react-native, with only what that package has on Android.
export {Map} from './Map';
export {Camera} from './Camera';
export {GeoJSONSource, Layer} from './sources';
export {LocationManager, LogManager, TransformRequestManager} from './managers';
