import axios from 'axios';
import {Platform} from 'react-native';
import {hostOf} from '../../utils/addresses';
import {USER_AGENT} from '../../utils/userAgent';
import {SearchError, throwIfCancelled} from './SearchError';
import {tidyText} from './places';

const TIME_LIMIT_MS = 5000;
const MEGABYTE = 1024 * 1024;

// A browser keeps its own User-Agent.
const APP_HEADERS = Platform.OS === 'web' ? {} : {'User-Agent': USER_AGENT};

const serverMessage = body => {
    const quoted = /"(?:message|errors)"\s*:\s*\[?\s*"([^"\\]{1,200})"/.exec(body)?.[1];
    return quoted ? `: “${tidyText(quoted)}”` : '.';
};

const statusError = (host, {status, data}) => {
    if (status === 429) {
        return new SearchError('refused', `${host} refused: too many requests (429).`);
    }
    return status === 401 || status === 403
        ? new SearchError('refused', `${host} refused access (${status}).`)
        : new SearchError('failed', `${host} answered with error ${status}${serverMessage(data)}`);
};

// For a text reply, Android reports the same `loaded` with every chunk, so count the text too.
const sizeSoFar = ({loaded, target: request}) =>
    Math.max(loaded, request.responseType === 'text' ? request.responseText.length : 0);

/**
 * The body of a successful GET, sent without cookies. The limits are kept here, since axios ignores
 * `maxContentLength` on the phone and Android reports its own timeout as a network fault.
 */
export const download = async (url, {signal, headers, responseType = 'text', maxMegabytes = 2}) => {
    throwIfCancelled(signal);
    const host = hostOf(url);
    const request = new AbortController();
    const cancel = () => request.abort();
    let failure;
    const giveUp = (code, message) => {
        failure ??= new SearchError(code, `${host} ${message}`);
        cancel();
    };
    const checkSize = event => {
        if (Math.max(event.total, sizeSoFar(event)) > maxMegabytes * MEGABYTE) {
            giveUp('oversized', `sent a reply of over ${maxMegabytes} MB.`);
        }
    };

    const timer = setTimeout(
        () => giveUp('timeout', `did not answer within ${TIME_LIMIT_MS / 1000} s.`),
        TIME_LIMIT_MS
    );
    signal?.addEventListener('abort', cancel);
    try {
        const response = await axios.get(url, {
            adapter: 'xhr',
            headers: {...APP_HEADERS, ...headers},
            responseType,
            withCredentials: false,
            signal: request.signal,
            // axios passes on three events a second, and a fast link fills the memory in between.
            onDownloadProgress: ({event}) => {
                event.target.onprogress = checkSize;
                checkSize(event);
            }
        });
        return response.data;
    } catch (error) {
        throwIfCancelled(signal);
        throw (
            failure ??
            (error.response
                ? statusError(host, error.response)
                : new SearchError('unreachable', `${host} could not be reached.`))
        );
    } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', cancel);
    }
};
