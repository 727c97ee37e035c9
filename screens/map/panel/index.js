import {memo} from 'react';
import {useSelector} from 'react-redux';
import ErrorPanel from './ErrorPanel';
import IdlePanel from './IdlePanel';
import SessionPanel from './SessionPanel';

const PANELS = {idle: IdlePanel, error: ErrorPanel};

export const MapPanel = memo(props => {
    const CurrentPanel = PANELS[useSelector(state => state.session.state)] ?? SessionPanel;
    return <CurrentPanel {...props} />;
});
