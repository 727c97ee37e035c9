import {useState} from 'react';
import {MAX_LABEL_CHARACTERS, readLabel} from '../../../utils/bookmarks';

/** A bookmark's label as it is typed. `submit()` gives the label, or shows what is wrong with it. */
const useLabelDraft = (initial = '') => {
    const [text, setText] = useState(initial);
    const [wasSubmitted, setWasSubmitted] = useState(false);
    const {label, error} = readLabel(text);
    return {
        isEdited: text.trim() !== initial,
        submit: () => {
            setWasSubmitted(true);
            return label;
        },
        fieldProps: {
            testID: 'bookmark-label-field',
            label: 'Label',
            icon: 'bookmark-outline',
            placeholder: `Up to ${MAX_LABEL_CHARACTERS} characters`,
            autoFocus: true,
            autoCapitalize: 'sentences',
            returnKeyType: 'done',
            value: text,
            error: wasSubmitted || text.trim() !== '' ? error : undefined,
            onChangeText: setText
        }
    };
};

export default useLabelDraft;
