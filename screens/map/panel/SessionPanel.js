import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {pauseSession, resumeSession, stopSession} from '../../../services/session';
import {WARNING_MESSAGES} from '../../../utils/sessionMessages';
import {Button, colors, Notice, radius, space, Text} from '../../components';
import Panel from './Panel';
import SessionReadout from './SessionReadout';

const STATE_LABELS = {
    starting: 'Starting',
    running: 'Running',
    paused: 'Paused',
    stopping: 'Stopping'
};
const MODE_LABELS = {fixed: 'Fixed position', move: 'Moving position'};

const SessionPanel = ({isCramped}) => {
    const state = useSelector(({session}) => session.state);
    const mode = useSelector(({session}) => session.mode);
    const warnings = useSelector(({session}) => session.warnings);
    const isPaused = state === 'paused';
    return (
        <Panel
            isCramped={isCramped}
            buttons={
                <>
                    <Button
                        kind={isPaused ? 'main' : 'tonal'}
                        icon={isPaused ? 'play' : 'pause'}
                        label={isPaused ? 'Resume' : 'Pause'}
                        style={styles.button}
                        onPress={() => (isPaused ? resumeSession() : pauseSession())}
                    />
                    <Button
                        kind="danger"
                        icon="stop"
                        label="Stop"
                        style={styles.button}
                        onPress={() => stopSession()}
                    />
                </>
            }>
            <View style={styles.status}>
                <Text
                    testID="session-state"
                    accessibilityLiveRegion="polite"
                    size="caption"
                    weight="semiBold"
                    color="white"
                    style={[styles.badge, isPaused && styles.pausedBadge]}>
                    {STATE_LABELS[state]}
                </Text>
                <Text size="caption" color="muted">
                    {MODE_LABELS[mode]}
                </Text>
            </View>
            {isPaused && (
                <Notice
                    tone="warning"
                    detail="Other apps get no fixes now, and may fall back to the real position."
                />
            )}
            {warnings.map(code => (
                <Notice key={code} tone="warning" detail={WARNING_MESSAGES[code]} />
            ))}
            <SessionReadout />
        </Panel>
    );
};

const styles = StyleSheet.create({
    status: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s},
    badge: {
        paddingVertical: 2,
        paddingHorizontal: space.m,
        borderRadius: radius.pill,
        backgroundColor: colors.primary
    },
    pausedBadge: {backgroundColor: colors.warning},
    button: {flexGrow: 1, minWidth: '48%'}
});

export default SessionPanel;
