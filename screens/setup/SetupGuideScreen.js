import {useDispatch, useSelector} from 'react-redux';
import {settingsChanged} from '../../reducers/settings_reducer';
import {Button, Page, Text, Touchable} from '../components';

const SetupGuideScreen = () => {
    const dispatch = useDispatch();
    const acknowledged = useSelector(state => state.settings.useAcknowledged);
    return (
        <Page title="Setup guide" canGoBack={false}>
            <Touchable
                role="checkbox"
                aria-checked={acknowledged}
                onPress={() => dispatch(settingsChanged({useAcknowledged: !acknowledged}))}>
                <Text>I understand</Text>
            </Touchable>
            <Button
                label="Continue"
                disabled={!acknowledged}
                onPress={() => dispatch(settingsChanged({onboardingDone: true}))}
            />
        </Page>
    );
};

export default SetupGuideScreen;
