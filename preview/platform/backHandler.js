let listeners = [];

export const BackHandler = {
    addEventListener(type, listener) {
        listeners = [listener, ...listeners];
        return {
            remove() {
                listeners = listeners.filter(other => other !== listener);
            }
        };
    },
    /** Preview only. As on Android, the newest listener is asked first. */
    press: () => listeners.some(listener => listener())
};

// Text inputs stop key events from bubbling, so listen on the way down.
document.addEventListener('keydown', event => event.key === 'Escape' && BackHandler.press(), true);
