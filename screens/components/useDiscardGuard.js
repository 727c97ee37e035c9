import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirm} from './ConfirmProvider';

/**
 * While `hasUnsavedText`, asks before the screen is left. Returns a function that leaves without
 * asking, for use after a save.
 */
const useDiscardGuard = (hasUnsavedText, message) => {
    const navigation = useNavigation();
    const confirm = useConfirm();
    const isSaved = useRef(false);
    usePreventRemove(hasUnsavedText, async ({data}) => {
        const question = {
            title: 'Discard changes?',
            message,
            action: 'Discard',
            cancel: 'Keep editing',
            destructive: true
        };
        if (isSaved.current || (await confirm(question))) {
            navigation.dispatch(data.action);
        }
    });
    return () => {
        isSaved.current = true;
        navigation.goBack();
    };
};

export default useDiscardGuard;
