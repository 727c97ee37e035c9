import {useDispatch} from 'react-redux';
import {bookmarkRenamed} from '../../reducers/bookmarks_reducer';
import {Button, Field, Sheet, useDiscardGuard} from '../components';
import useLabelDraft from './hooks/useLabelDraft';

/** Route params: the bookmark's `slot` and its present `label`. */
const RenameBookmarkSheet = ({route: {params}}) => {
    const dispatch = useDispatch();
    const draft = useLabelDraft(params.label);
    const leave = useDiscardGuard(draft.isEdited, 'The new label is not saved yet.');

    const save = () => {
        const label = draft.submit();
        if (label) {
            dispatch(bookmarkRenamed({slot: params.slot, label}));
            leave();
        }
    };

    return (
        <Sheet title="Rename bookmark">
            <Field {...draft.fieldProps} onSubmitEditing={save} />
            <Button label="Save" onPress={save} />
        </Sheet>
    );
};

export default RenameBookmarkSheet;
