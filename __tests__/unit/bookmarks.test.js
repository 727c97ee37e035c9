import reducer, {
    bookmarkDeleted,
    bookmarkMoved,
    bookmarkRenamed,
    bookmarkSaved,
    bookmarksCleared
} from '../../reducers/bookmarks_reducer';
import {countCharacters, firstEmptySlot, readLabel} from '../../utils/bookmarks';

const point = {latitude: 48.8584, longitude: 2.2945};
const save = (slot, label = 'Office') => bookmarkSaved({slot, label, point});
const after = (...actions) => actions.reduce(reducer, []);

describe('labels', () => {
    test.each([
        'Cafe\u0301 Zoë',
        '東京駅 𠮷野家',
        '서울역'.normalize('NFD'),
        'مَكْتَب',
        'दिल्ली कार्यालय',
        'สำนักงานที่นี่',
        'சென்னை',
        '👨‍👩‍👧‍👦👍🏽🇫🇷🇯🇵1️⃣❤️‍🔥🏃🏿‍♀️',
        '🏴󠁧󠁢󠁳󠁣󠁴󠁿 office'
    ])('counts "%s" as Unicode segmentation does', text => {
        expect(countCharacters(text)).toBe([...new Intl.Segmenter().segment(text)].length);
    });

    test.each(['a', '👨‍👩‍👧‍👦', 'e\u0301'])('takes 40 of %s and refuses 41', character => {
        expect(readLabel(` ${character.repeat(40)} `)).toEqual({label: character.repeat(40)});
        expect(readLabel(character.repeat(41)).error).toBe('Label must be 40 characters or fewer');
    });

    test.each(['', '  ', '\u3000\n', '\u200b\u200e', '\u3164'])('refuses the blank %j', text => {
        expect(readLabel(text)).toEqual({error: 'Enter a label'});
    });

    test('puts pasted lines on one line, and refuses endless accents', () => {
        expect(readLabel('Gate\r\nB').label).toBe('Gate B');
        expect(readLabel(`a${'\u0301'.repeat(5000)}`).error).toMatch(/40 characters/);
    });
});

describe('slots', () => {
    afterEach(() => jest.useRealTimers());

    test('there are five, in order, and labels may repeat', () => {
        const bookmarks = after(...[5, 3, 0, 1, 6, 2, 4, 3].map(slot => save(slot)));
        expect(bookmarks.map(({slot}) => slot)).toEqual([1, 2, 3, 4, 5]);
        expect(firstEmptySlot(bookmarks)).toBeNull();
        expect(firstEmptySlot(reducer(bookmarks, bookmarkDeleted(4)))).toBe(4);
        expect(reducer(bookmarks, bookmarksCleared())).toEqual([]);
    });

    test('renaming and moving keep the time of creation', () => {
        jest.useFakeTimers({now: Date.UTC(2027, 0, 1)});
        const saved = save(2);
        jest.setSystemTime(Date.UTC(2027, 0, 2));
        expect(
            after(
                saved,
                bookmarkRenamed({slot: 2, label: ' Depot '}),
                bookmarkMoved({slot: 2, point: {latitude: 1, longitude: 2}})
            )
        ).toEqual([
            {
                slot: 2,
                label: 'Depot',
                latitude: 1,
                longitude: 2,
                createdAt: '2027-01-01T00:00:00.000Z',
                updatedAt: '2027-01-02T00:00:00.000Z'
            }
        ]);
    });

    test('nothing gets in that could not be read back', () => {
        const saved = save(1);
        expect(
            after(
                saved,
                save(1, ' '),
                bookmarkSaved({slot: 2, label: 'Nowhere', point: null}),
                bookmarkRenamed({slot: 1, label: ''}),
                bookmarkRenamed({slot: 3, label: 'Empty'}),
                bookmarkMoved({slot: 1, point: {latitude: 95, longitude: 0}})
            )
        ).toEqual(after(saved));
    });
});
