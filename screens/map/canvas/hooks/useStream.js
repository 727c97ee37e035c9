import {useEffect, useState} from 'react';

/** The latest value of an observable, which must be the same object from render to render. */
const useStream = (stream$, firstValue) => {
    const [value, setValue] = useState(firstValue);
    useEffect(() => {
        const subscription = stream$.subscribe(setValue);
        return () => subscription.unsubscribe();
    }, [stream$]);
    return value;
};

export default useStream;
