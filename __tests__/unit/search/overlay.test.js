import {NavigationContainer} from '@react-navigation/native';
import {render, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {SearchResults} from '../../../screens/search';
import {store} from '../../../store';

const textsShown = failure => {
    const results = {
        query: {kind: 'text', text: 'lisbon'},
        suggestions: [{id: '1', name: 'Lisbon', detail: '', country: 'Portugal'}],
        failure
    };
    render(
        <Provider store={store}>
            <NavigationContainer>
                <SearchResults search={{results}} />
            </NavigationContainer>
        </Provider>
    );
    return screen
        .getAllByText(/^(Lisbon|Search needs a connection)$/)
        .map(text => text.props.children);
};

test.each([
    [false, ['Search needs a connection', 'Lisbon']],
    [true, ['Lisbon', 'Search needs a connection']]
])('a failure never pushes rows down (rows shown first: %s)', (cameAfterRows, order) => {
    expect(textsShown({message: 'No answer.', cameAfterRows})).toEqual(order);
});
