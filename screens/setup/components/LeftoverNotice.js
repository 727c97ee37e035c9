import {useSelector} from 'react-redux';
import {LEFTOVER_MESSAGE} from '../../../utils/sessionMessages';
import {Notice} from '../../components';

const LeftoverNotice = () =>
    useSelector(state => state.setup.leftoverProviders) && (
        <Notice tone="error" detail={LEFTOVER_MESSAGE} />
    );

export default LeftoverNotice;
