import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {selectSetupProblem} from '../../../reducers/setup_reducer';
import {Notice} from '../../components';

const SetupBanner = ({style}) => {
    const navigation = useNavigation();
    const problem = useSelector(selectSetupProblem);
    const hasLeftovers = useSelector(state => state.setup.leftoverProviders);
    if (!problem && !hasLeftovers) {
        return null;
    }
    return (
        <Notice
            tone={hasLeftovers ? 'error' : 'warning'}
            title={problem ? 'Mock location not set up' : undefined}
            detail={hasLeftovers ? 'Android still holds the last mock position.' : undefined}
            action={{label: 'Check setup', onPress: () => navigation.navigate('SetupCheck')}}
            style={style}
        />
    );
};

export default SetupBanner;
