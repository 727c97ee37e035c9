import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import AppRoutes from './routes';
import {ConfirmProvider, MessageBar, paperTheme} from './screens/components';
import {store} from './store';

// Edge to edge, Android does not shrink the window for the keyboard, so the whole app does it here.
const App = () => (
    <GestureHandlerRootView style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <SafeAreaProvider>
                <Provider store={store}>
                    <PaperProvider theme={paperTheme}>
                        <ConfirmProvider>
                            <AppRoutes />
                            <MessageBar />
                        </ConfirmProvider>
                    </PaperProvider>
                </Provider>
            </SafeAreaProvider>
        </KeyboardAvoidingView>
    </GestureHandlerRootView>
);

const styles = StyleSheet.create({
    fill: {flex: 1}
});

export default App;
