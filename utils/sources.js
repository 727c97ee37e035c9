// The addresses that apply until Settings holds others. To build a geocoder into the app, put its
// template here; docs/search.md shows the forms.
export const DEFAULT_SOURCES = {
    tileUrl: 'https://vector.openstreetmap.org/shortbread_v1/{z}/{x}/{y}.mvt',
    primaryGeocoderUrl: null,
    secondaryGeocoderUrl: null
};
