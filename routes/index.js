import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSelector} from 'react-redux';
import {colors} from '../screens/components';
import MapScreen from '../screens/map/MapScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import SetupGuideScreen from '../screens/setup/SetupGuideScreen';

const Stack = createNativeStackNavigator();

const theme = {...DefaultTheme, colors: {...DefaultTheme.colors, background: colors.page}};
const pageOptions = {headerShown: false, statusBarStyle: 'light'};
const mapOptions = {statusBarStyle: 'dark'};
const sheetOptions = {
    presentation: 'transparentModal',
    animation: 'fade',
    contentStyle: {backgroundColor: 'transparent'}
};

const AppRoutes = () => {
    const onboardingDone = useSelector(state => state.settings.onboardingDone);
    return (
        <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
            <Stack.Navigator screenOptions={pageOptions}>
                {onboardingDone ? (
                    <>
                        <Stack.Screen name="Map" component={MapScreen} options={mapOptions} />
                        <Stack.Screen name="Settings" component={SettingsScreen} />
                        <Stack.Screen name="SetupGuide" component={SetupGuideScreen} />
                    </>
                ) : (
                    <Stack.Screen name="FirstRun" component={SetupGuideScreen} />
                )}
                <Stack.Group screenOptions={sheetOptions}>
                    <></>
                </Stack.Group>
            </Stack.Navigator>
        </NavigationContainer>
    );
};

export default AppRoutes;
