import {Page} from '../components';

const SettingsScreen = () => <Page title="Settings" />;

export default SettingsScreen;
