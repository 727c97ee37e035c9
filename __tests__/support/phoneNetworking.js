// Import this first. It installs React Native's own XMLHttpRequest over a stand-in for the
// Networking module that does what NetworkingModule.kt does, oddities included, with Node's http.
import http from 'node:http';
import {createGunzip} from 'node:zlib';
import {DeviceEventEmitter, NativeModules} from 'react-native';

jest.mock('react-native/Libraries/Network/RCTNetworking', () =>
    jest.requireActual('react-native/Libraries/Network/RCTNetworking.android')
);

const requests = new Map();
let cookieJar;

const emit = (event, id, ...values) =>
    requests.has(id) && DeviceEventEmitter.emit(event, [id, ...values]);

const receive = (id, url, response, {responseType, isIncremental, finish}) => {
    const isZipped = response.headers['content-encoding'] === 'gzip';
    const total = Number((!isZipped && response.headers['content-length']) || -1);
    const body = isZipped ? response.pipe(createGunzip()) : response;
    const chunks = [];
    let loaded = 0;
    emit('didReceiveNetworkResponse', id, response.statusCode, response.headers, url);
    response.on('error', finish);
    body.on('error', finish);

    if (responseType === 'text' && isIncremental) {
        // The progress of a text reply is read once, before its first chunk, so it never grows.
        body.setEncoding('utf8');
        body.on('data', text => emit('didReceiveNetworkIncrementalData', id, text, -1, -1));
        body.on('end', finish);
        return;
    }
    body.on('data', chunk => {
        chunks.push(chunk);
        loaded += chunk.length;
        if (isIncremental) {
            emit('didReceiveNetworkDataProgress', id, loaded, total);
        }
    });
    body.on('end', () => {
        const encoding = responseType === 'text' ? 'utf8' : 'base64';
        emit('didReceiveNetworkData', id, Buffer.concat(chunks).toString(encoding));
        finish();
    });
};

Object.assign(NativeModules.Networking, {
    sendRequest(method, url, id, pairs, data, responseType, isIncremental, timeout, withCookies) {
        if (new URL(url).hostname !== '127.0.0.1') {
            throw new Error(`Tests stay on loopback, and ${url} is not.`);
        }
        const headers = Object.fromEntries(pairs);
        if (withCookies && cookieJar) {
            headers.cookie = cookieJar;
        }
        const finish = error => {
            emit('didCompleteNetworkResponse', id, error?.message ?? null);
            requests.delete(id);
        };
        const request = http.request(url, {method, headers, agent: false}, response => {
            cookieJar = (withCookies && response.headers['set-cookie']?.[0]) || cookieJar;
            receive(id, url, response, {responseType, isIncremental, finish});
        });
        requests.set(id, request.on('error', finish).end());
    },
    abortRequest(id) {
        requests.get(id)?.destroy();
        requests.delete(id);
    }
});

global.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
