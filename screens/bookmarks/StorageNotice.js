import {useDispatch, useSelector} from 'react-redux';
import {lostEntriesDismissed} from '../../reducers/storage_reducer';
import {retryStorage} from '../../store';
import {Notice} from '../components';

const RETRY = {label: 'Retry', onPress: () => retryStorage()};

const describeLoss = keys => {
    const slots = keys.filter(key => key.startsWith('bookmark.')).map(key => key.split('.')[1]);
    return [
        slots.length === 1 && `The bookmark in slot ${slots[0]} was removed.`,
        slots.length > 1 && `The bookmarks in slots ${slots.join(', ')} were removed.`,
        keys.length > slots.length && 'Part of your settings was reset, so check them.',
        'The rest is intact.'
    ]
        .filter(Boolean)
        .join(' ');
};

const describe = ({status, failedReads, failedWrites, lostEntries}, dismiss) => {
    if (status === 'newer') {
        return {
            tone: 'warning',
            title: 'Your data is from a newer version',
            detail: 'Update the app to use your bookmarks and settings. Until then, changes are not saved.'
        };
    }
    if (status === 'unreadable') {
        return {
            tone: 'error',
            title: `Bookmarks and settings ${failedReads > 1 ? 'still ' : ''}did not load`,
            detail: 'Nothing was erased. Changes are not saved until they load.',
            action: RETRY
        };
    }
    if (failedWrites > 0) {
        return {
            tone: 'error',
            title: `Your changes are ${failedWrites > 1 ? 'still ' : ''}not saved`,
            detail: "The phone's storage may be full. Free some space, then retry.",
            action: RETRY
        };
    }
    return (
        lostEntries.length > 0 && {
            tone: 'warning',
            title: 'Some saved data was damaged',
            detail: describeLoss(lostEntries),
            action: {label: 'Dismiss', onPress: dismiss}
        }
    );
};

/** Says what went wrong in reading or writing bookmarks and settings; nothing when all is well. */
const StorageNotice = ({style}) => {
    const dispatch = useDispatch();
    const storage = useSelector(state => state.storage);
    const notice = describe(storage, () => dispatch(lostEntriesDismissed()));
    return notice && <Notice testID="storage-notice" style={style} {...notice} />;
};

export default StorageNotice;
