import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

/**
 * Ties a NumberField to a stored `value`. Good text is stored at once, and tidied when typing ends.
 * Bad text shows its error and puts back the value from before the edit, so "250" never leaves 25.
 * `read(text)` gives `{value}` or `{error}`. Returns `{fieldProps, reset}`.
 */
const useNumberDraft = ({value, format, read, onChange}) => {
    const [draft, setDraft] = useState(null);
    const [isFocused, setIsFocused] = useState(false);
    if (draft && (draft.value !== value || !(isFocused || draft.error))) {
        setDraft(null);
    }
    // Android's Back hides the keyboard and leaves the field focused.
    useEffect(() => {
        if (isFocused) {
            const subscription = Keyboard.addListener('keyboardDidHide', () => {
                Keyboard.dismiss();
                setIsFocused(false);
            });
            return () => subscription.remove();
        }
    }, [isFocused]);

    const onChangeText = text => {
        const before = draft?.before ?? value;
        const {value: next = before, error} = read(text);
        setDraft({text, error, before, value: next});
        onChange(next);
    };
    return {
        fieldProps: {
            value: draft?.text ?? format(value),
            error: draft?.error,
            onChangeText,
            onFocus: () => setIsFocused(true),
            onBlur: () => setIsFocused(false)
        },
        reset: () => setDraft(null)
    };
};

export default useNumberDraft;
