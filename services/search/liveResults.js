import {
    defer,
    filter,
    from,
    map,
    merge,
    Observable,
    of,
    scan,
    switchMap,
    takeUntil,
    timer
} from 'rxjs';
import {readQuery} from './query';

const DEBOUNCE_MS = 300;

export const NO_RESULTS = {query: {kind: 'short'}, suggestions: [], isBusy: false};

/** One search as changes to the results. Unsubscribing cancels it. */
const runSearch = (search, text, onFailure) =>
    new Observable(subscriber => {
        const controller = new AbortController();
        let hasShownRows = false;
        const onProgress = progress => {
            hasShownRows = progress.suggestions.length > 0;
            subscriber.next({...progress, failure: null});
        };
        search(text, controller.signal, onProgress).then(
            suggestions => subscriber.next({suggestions, failure: null, isBusy: false}),
            ({message, suggestions = []}) => {
                if (!subscriber.closed) {
                    onFailure();
                    const failure = {message, cameAfterRows: hasShownRows};
                    subscriber.next({suggestions, failure, isBusy: false});
                }
            }
        );
        return () => controller.abort();
    });

// While a name is being typed or shortened, its last rows stay up, so that the list does not blink.
const continues = ({text: before}, {text: after}) =>
    Boolean(before && after) && (after.startsWith(before) || before.startsWith(after));

const applyChange = (results, change) =>
    change.query && !continues(results.query, change.query)
        ? {...NO_RESULTS, ...change}
        : {...results, ...change};

/**
 * Turns `{text, isSubmitted}` from the field into `{query, suggestions, isBusy, failure}`, asking
 * `search`, which is searchPlaces or a function like it. Submitted text skips the debounce.
 * The debounce spares online sources, so the rows of `suggestAtOnce` do not wait for it.
 */
export const liveResults = (inputs$, search, suggestAtOnce) =>
    defer(() => {
        // The text that is being answered or was answered; a space after it changes nothing.
        let askedText = null;
        const forgetAsked = () => {
            askedText = null;
        };
        const ask = text => {
            askedText = text;
            return runSearch(search, text, forgetAsked);
        };
        const answer = ({query, isSubmitted}) => {
            forgetAsked();
            if (query.kind !== 'text') {
                return of({query});
            }
            const start$ = isSubmitted ? of(0) : timer(DEBOUNCE_MS);
            const early$ = from(suggestAtOnce(query.text)).pipe(
                filter(Boolean),
                map(suggestions => ({suggestions, failure: null})),
                takeUntil(start$)
            );
            return merge(
                of({query, isBusy: true}),
                early$,
                start$.pipe(switchMap(() => ask(query.text)))
            );
        };
        return inputs$.pipe(
            map(({text, isSubmitted}) => ({query: readQuery(text), isSubmitted})),
            filter(({query}) => query.text !== askedText),
            switchMap(answer),
            scan(applyChange, NO_RESULTS)
        );
    });
