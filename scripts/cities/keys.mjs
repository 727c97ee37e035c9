import {fold, foldWords} from '../../utils/fold.js';

// Other names take much of the room, so only large cities keep them, and smaller ones that are
// famous, going by how many names they have.
const keepsOtherNames = ({population, isCapital, otherNames = []}) =>
    isCapital || population >= 100000 || otherNames.length >= 30;
const KEEPS_CODES_POPULATION = 1000000;

const SPELLINGS = [
    ['saint', 'st'],
    ['sainte', 'ste'],
    ['sankt', 'st'],
    ['fort', 'ft'],
    ['mount', 'mt']
];

const UMLAUTS = {ä: 'ae', ö: 'oe', ü: 'ue', å: 'aa', ø: 'oe'};
const spellOutUmlauts = name => name.toLowerCase().replace(/[äöüåø]/g, letter => UMLAUTS[letter]);

const isAscii = key => /^[a-z0-9]+$/.test(key);
const isCode = name => /^[A-Z]{3}$/.test(name);

/** The words, and the same with "saint" for "st" and so on. */
const spellingsOf = words => [
    words,
    ...SPELLINGS.flatMap(([long, short]) => [
        words.map(word => (word === long ? short : word)),
        words.map(word => (word === short && long !== 'sankt' ? long : word))
    ])
];

/** Keys from a city's own name: `whole` ones, and `later` ones that start at a later word. */
export const ownKeys = ({name, asciiName = name, countryCode}) => {
    const usesUmlauts = ['AT', 'CH', 'DE', 'DK', 'NO', 'SE'].includes(countryCode);
    const forms = [name, asciiName, usesUmlauts ? spellOutUmlauts(name) : name].flatMap(form =>
        spellingsOf(foldWords(form))
    );
    // "New York" is all of New York City's name, and "Frankfurt" all of Frankfurt (Oder)'s.
    const short = fold(name.replace(/ City$| \(.*| (am|an der|im|upon|de la) .*/, ''));
    const whole = new Set([...forms.map(words => words.join('')), short]);
    const later = forms.flatMap(words => words.map((_, start) => words.slice(start).join('')));
    return {
        whole: [...whole].filter(key => key.length > 1),
        later: [...new Set(later)].filter(key => key.length > 2 && !whole.has(key))
    };
};

const COMBINED_SCRIPTS = {Hans: 'Han', Hant: 'Han', Jpan: 'Han', Kore: 'Hangul'};

const localScriptPattern = countryCode => {
    const {script} = new Intl.Locale(`und-${countryCode}`).maximize();
    return new RegExp(`^\\p{Script=${COMBINED_SCRIPTS[script] ?? script}}`, 'u');
};

/** Keys from a city's other names, in Latin letters or its country's script, and codes like NYC. */
export const otherKeys = (city, {whole, later}) => {
    if (!keepsOtherNames(city)) {
        return {names: [], codes: []};
    }
    const isNew = key => key.length > 2 && !whole.includes(key) && !later.includes(key);
    // Names in lower case are machine transliterations, and "Lungsod ng" is Cebuano for "city of".
    const written = city.otherNames.filter(
        name => !isCode(name) && !/^([a-z]|Lungsod ng )/.test(name)
    );
    const localScript = localScriptPattern(city.countryCode);
    const isLocal = key => !/[a-z]/.test(key) && localScript.test(key);

    const names = written.map(fold);
    const codes = city.population >= KEEPS_CODES_POPULATION ? city.otherNames.filter(isCode) : [];
    return {
        names: [...new Set(names)].filter(key => isNew(key) && (isAscii(key) || isLocal(key))),
        codes: codes.map(fold).filter(isNew)
    };
};
