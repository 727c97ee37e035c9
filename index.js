import {AppRegistry} from 'react-native';
import App from './App';
import {name} from './app.json';
import {connectSession} from './services/session';

connectSession();
AppRegistry.registerComponent(name, () => App);
