export {checkSetup} from './checkSetup';
export {connectSession} from './connectSession';
export {
    dismissSessionError,
    pauseSession,
    resumeSession,
    startSession,
    stopSession
} from './controls';
