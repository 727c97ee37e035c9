/** The buttons on the app's screen. Each resolves once the phone has done what follows from it. */
export const userActions = phone => {
    const tap = action => async () => {
        await phone.app[action]();
        await phone.settle();
    };
    return {
        async start(settings = {}) {
            phone.app.choose(settings);
            await tap('startSession')();
        },
        pause: tap('pauseSession'),
        resume: tap('resumeSession'),
        stop: tap('stopSession'),
        dismiss: tap('dismissSessionError')
    };
};
