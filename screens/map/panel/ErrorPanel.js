import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {dismissSessionError} from '../../../services/session';
import {describeSessionError} from '../../../utils/sessionMessages';
import {Button, Text} from '../../components';
import LeftoverNotice from '../../setup/components/LeftoverNotice';
import Panel from './Panel';

const ErrorPanel = ({isCramped}) => {
    const {title, text} = describeSessionError(useSelector(state => state.session));
    return (
        <Panel
            isCramped={isCramped}
            buttons={
                <Button
                    label="Dismiss"
                    style={styles.button}
                    onPress={() => dismissSessionError()}
                />
            }>
            <Text role="alert" accessibilityLiveRegion="assertive" size="heading" color="error">
                {title}
            </Text>
            <Text>{text}</Text>
            <LeftoverNotice />
        </Panel>
    );
};

const styles = StyleSheet.create({
    button: {flexGrow: 1}
});

export default ErrorPanel;
