// Where the simulated phone really is: the port of Monaco.
const REAL_POSITION = {latitude: 43.7347, longitude: 7.4215};
const FIX_INTERVAL_MS = 1000;

let logHandler;

export const writeLog = entry => logHandler?.(entry) || console.error(entry.message);

export const LogManager = {
    onLog: handler => {
        logHandler = handler;
    }
};

// A page cannot set its User-Agent, so headers are only kept for the tests to read.
window.previewTileHeaders = {};

export const TransformRequestManager = {
    addHeader: ({name, value}) => {
        window.previewTileHeaders[name] = value;
    }
};

const timers = new Map();
let lastPosition;

const readPosition = () => {
    const mock = window.phone.providers().length > 0 && window.phone.fixes().at(-1);
    const {latitude, longitude} = mock || REAL_POSITION;
    return {coords: {latitude, longitude}, timestamp: Date.now()};
};

export const LocationManager = {
    // As on Android, a new listener is handed the last position at once, however old it is.
    addListener: listener => {
        const deliver = () => {
            const {locationOn, locationPermission} = window.phone.switches();
            if (locationOn && locationPermission === true) {
                lastPosition = readPosition();
                listener(lastPosition);
            }
        };
        timers.set(listener, setInterval(deliver, FIX_INTERVAL_MS));
        if (lastPosition) {
            listener(lastPosition);
        }
    },
    removeListener: listener => {
        clearInterval(timers.get(listener));
        timers.delete(listener);
    }
};
