import {Layer} from '@maplibre/maplibre-react-native';
import {memo} from 'react';
import {BELOW_LABELS} from '../../../../services/map';
import {colors} from '../../../components';

const only = (...parts) => ['any', ...parts.map(part => ['==', ['get', 'part'], part])];

const line = (id, part, paint) => ({
    id,
    type: 'line',
    beforeId: BELOW_LABELS,
    filter: only(part),
    layout: {'line-cap': 'round'},
    paint
});

const circle = (id, parts, paint) => ({id, type: 'circle', filter: only(...parts), paint});

const LAYERS = [
    line('course', 'course', {
        'line-color': colors.primary,
        'line-width': 3,
        'line-dasharray': [0.5, 2.5]
    }),
    line('trail-edge', 'trail', {'line-color': colors.white, 'line-width': 9}),
    line('trail', 'trail', {'line-color': colors.accent, 'line-width': 5}),
    circle('origin', ['origin'], {
        'circle-radius': 3.5,
        'circle-color': colors.white,
        'circle-stroke-width': 3,
        'circle-stroke-color': colors.primary
    }),
    circle('position-halo', ['position'], {
        'circle-radius': 26,
        'circle-color': colors.accent,
        'circle-opacity': 0.22
    }),
    circle('marker-shadow', ['target', 'position'], {
        'circle-radius': 20,
        'circle-color': colors.text,
        'circle-opacity': 0.45,
        'circle-blur': 0.8
    }),
    circle('marker', ['target', 'position'], {
        'circle-radius': 10,
        'circle-color': colors.primary,
        'circle-stroke-width': 3,
        'circle-stroke-color': colors.white
    }),
    circle('target-centre', ['target'], {'circle-radius': 3, 'circle-color': colors.white})
];

/** Drawn by the map itself: a marker view would swallow taps and long presses on Android. */
const MarkerLayers = ({source}) =>
    LAYERS.map(layer => <Layer key={layer.id} source={source} {...layer} />);

export default memo(MarkerLayers);
