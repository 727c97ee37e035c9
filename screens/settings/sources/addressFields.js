import {checkGeocoderAddress, checkTileAddress} from '../../../services/search';
import {readGeocoderAddress, readTileAddress} from '../../../utils/addresses';

/** Each address of Settings, under the name of the setting that stores it. */
export const ADDRESS_FIELDS = {
    primaryGeocoderUrl: {
        label: 'Primary geocoder address',
        testID: 'primary-geocoder-field',
        hint: 'A Photon, Pelias, Addok or Nominatim server, with {query} for the text: https://example.org/api?q={query}',
        read: readGeocoderAddress,
        check: checkGeocoderAddress
    },
    secondaryGeocoderUrl: {
        label: 'Secondary geocoder address',
        testID: 'secondary-geocoder-field',
        hint: 'Asked when the primary fails or takes over 5 s.',
        read: readGeocoderAddress,
        check: checkGeocoderAddress
    },
    tileUrl: {
        label: 'Map tile address',
        testID: 'tile-address-field',
        hint: 'Shortbread vector tiles, with {z}, {x} and {y}.',
        read: readTileAddress,
        check: checkTileAddress
    }
};
