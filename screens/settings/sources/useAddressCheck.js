import {useEffect, useRef, useState} from 'react';

/** Tries `address` on request. The outcome is dropped, and its request too, when it changes. */
const useAddressCheck = (check, address) => {
    const [outcome, setOutcome] = useState(null);
    const request = useRef(null);
    useEffect(
        () => () => {
            request.current?.abort();
            setOutcome(null);
        },
        [address]
    );

    const run = async () => {
        request.current?.abort();
        request.current = new AbortController();
        const {signal} = request.current;
        setOutcome({tone: 'info', icon: 'timer-sand', title: 'Testing…'});
        const result = await check(address, signal).then(
            detail => ({tone: 'info', icon: 'check-circle-outline', title: 'It works', detail}),
            ({message}) => ({tone: 'error', title: 'It does not work', detail: message})
        );
        if (!signal.aborted) {
            setOutcome(result);
        }
    };
    return {outcome, run};
};

export default useAddressCheck;
