import {useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {formatPoint} from '../../utils/point';
import {colors, Notice, radius, shadow, space} from '../components';
import SearchMessage from './components/SearchMessage';
import SourceNote from './components/SourceNote';
import SuggestionRow from './components/SuggestionRow';

const PointRow = ({point, detail, search}) => (
    <SuggestionRow
        icon="crosshairs-gps"
        name={formatPoint(point)}
        detail={detail}
        onPress={() => search.choose(point)}
    />
);

const Places = ({search}) => {
    const {suggestions, failure, isBusy} = search.results;
    const notice = failure && (
        <Notice
            tone="warning"
            icon="cloud-off-outline"
            title="Search needs a connection"
            detail={failure.message}
            action={{label: 'Retry', onPress: search.retry}}
            style={styles.notice}
        />
    );
    if (suggestions.length === 0 && !failure) {
        return isBusy ? (
            <SearchMessage title="Searching…" />
        ) : (
            <SearchMessage title="No places found" detail="Check the spelling, or add a town." />
        );
    }
    // Above rows that are showing already, the notice would push them from under the finger.
    return (
        <>
            {!failure?.cameAfterRows && notice}
            {suggestions.map(({id, name, detail, country, ...point}) => (
                <SuggestionRow
                    key={id}
                    name={name}
                    detail={detail}
                    country={country}
                    onPress={() => search.choose(point)}
                />
            ))}
            {failure?.cameAfterRows && notice}
        </>
    );
};

const Answer = ({search}) => {
    const {kind, point, isMapCentre, reason, swapped, choices} = search.results.query;
    switch (kind) {
        case 'short':
            return (
                <SearchMessage
                    title="Find a place or address"
                    detail="Type 3 letters or more, or paste coordinates or a map link."
                />
            );
        case 'point':
            return (
                <PointRow
                    point={point}
                    detail={isMapCentre ? 'Centre of the linked map' : 'Coordinates'}
                    search={search}
                />
            );
        case 'withheld':
            return (
                <>
                    <SearchMessage title={reason} detail="This text stays on the phone." />
                    {swapped && (
                        <PointRow
                            point={swapped}
                            detail="Latitude and longitude swapped"
                            search={search}
                        />
                    )}
                    {choices?.map(choice => (
                        <PointRow
                            key={choice.latitude}
                            point={choice}
                            detail="Latitude, longitude"
                            search={search}
                        />
                    ))}
                </>
            );
        default:
            return <Places search={search} />;
    }
};

const SearchResults = ({search}) => {
    const {query, phoneHasNoGeocoder} = search.results;
    const insets = useSafeAreaInsets();
    const scrollRef = useRef(null);
    useEffect(() => {
        scrollRef.current?.scrollTo({y: 0, animated: false});
    }, [query.text]);
    return (
        <View style={styles.card}>
            <ScrollView
                ref={scrollRef}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, {paddingBottom: insets.bottom}]}>
                <Answer search={search} />
                <SourceNote phoneHasNoGeocoder={phoneHasNoGeocoder} />
            </ScrollView>
        </View>
    );
};

const styles = StyleSheet.create({
    card: {
        flex: 1,
        overflow: 'hidden',
        borderTopLeftRadius: radius.card,
        borderTopRightRadius: radius.card,
        backgroundColor: colors.white,
        ...shadow
    },
    content: {paddingTop: space.s, paddingHorizontal: space.xs},
    notice: {marginHorizontal: space.s, marginBottom: space.xs}
});

export default SearchResults;
