import {createContext} from 'react';

/** `{map, touch}`, in a new object each time a style loads. */
export const MapContext = createContext(null);
