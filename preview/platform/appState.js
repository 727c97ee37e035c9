const listeners = new Set();

export const AppState = {
    currentState: 'active',
    addEventListener(type, listener) {
        if (type === 'change') {
            listeners.add(listener);
        }
        return {remove: () => listeners.delete(listener)};
    },
    /** Preview only: moves the app to or from the background. */
    setCurrent(state) {
        AppState.currentState = state;
        [...listeners].forEach(listener => listener(state));
    }
};

document.addEventListener('visibilitychange', () =>
    AppState.setCurrent(document.hidden ? 'background' : 'active')
);
