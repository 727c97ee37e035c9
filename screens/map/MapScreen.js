import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {formatPoint} from '../../utils/point';
import {Button, Text} from '../components';

const MapScreen = ({navigation}) => {
    const target = useSelector(state => state.settings.lastTarget);
    return (
        <View style={styles.screen}>
            <Text testID="target-coordinates">
                {target ? formatPoint(target) : 'No target yet'}
            </Text>
            <Button label="Edit coordinates" onPress={() => navigation.navigate('Coordinates')} />
            <Button label="Bookmarks" onPress={() => navigation.navigate('Bookmarks')} />
            <Button label="Settings" onPress={() => navigation.navigate('Settings')} />
        </View>
    );
};

const styles = StyleSheet.create({screen: {flex: 1, justifyContent: 'flex-end'}});

export default MapScreen;
