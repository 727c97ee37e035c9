import {formatPoint} from '../../../utils/point';
import {useConfirm} from '../../components';

/** Gives a function that asks before `bookmark` is replaced by `point`. */
const useConfirmOverwrite = () => {
    const confirm = useConfirm();
    return (bookmark, point) =>
        confirm({
            title: `Overwrite slot ${bookmark.slot}?`,
            message: `“${bookmark.label}” will be replaced by ${formatPoint(point)}.`,
            action: 'Overwrite',
            destructive: true
        });
};

export default useConfirmOverwrite;
