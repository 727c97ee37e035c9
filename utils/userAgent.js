import {name} from '../app.json';
import {version} from '../package.json';

/** OpenStreetMap's usage policy, and most geocoders', asks each app to name itself. */
export const USER_AGENT = `${name}/${version} (Android)`;
