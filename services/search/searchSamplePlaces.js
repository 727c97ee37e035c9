import samplePlaces from '../../assets/samplePlaces.json';
import {foldWords} from '../../utils/fold';
import {throwIfCancelled} from './SearchError';
import {MAX_SUGGESTIONS, toSuggestions} from './places';

/** searchPlaces for tests: the bundled sample places in which each typed word starts a word. */
export const searchSamplePlaces = async (query, signal) => {
    throwIfCancelled(signal);
    const matches = samplePlaces.filter(({name, detail, country}) => {
        const words = foldWords(`${name} ${detail} ${country}`);
        return foldWords(query).every(typed => words.some(word => word.startsWith(typed)));
    });
    return toSuggestions(matches.slice(0, MAX_SUGGESTIONS), 'primary');
};
