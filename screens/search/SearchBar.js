import {ActivityIndicator, StyleSheet, TextInput, View} from 'react-native';
import {
    colors,
    Icon,
    IconButton,
    radius,
    shadow,
    space,
    TOUCH_SIZE,
    typeScale
} from '../components';

const SearchBar = ({search, style}) => (
    <View style={[styles.bar, style]}>
        <TextInput
            ref={search.fieldRef}
            testID="search-field"
            aria-label="Search for a place or address"
            placeholder="Search places"
            placeholderTextColor={colors.muted}
            cursorColor={colors.primary}
            value={search.text}
            autoCorrect={false}
            autoCapitalize="none"
            autoComplete="off"
            enterKeyHint="search"
            disableFullscreenUI
            style={styles.field}
            onFocus={search.open}
            onChangeText={search.type}
            onSubmitEditing={search.submit}
        />
        {search.isOpen ? (
            <IconButton icon="arrow-left" label="Back" style={styles.back} onPress={search.close} />
        ) : (
            <Icon name="magnify" style={styles.magnifier} />
        )}
        {search.results.isBusy && (
            <ActivityIndicator aria-label="Searching" color={colors.primary} />
        )}
        {search.text !== '' && (
            <IconButton icon="close" label="Clear" color="muted" onPress={search.clear} />
        )}
    </View>
);

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: radius.pill,
        backgroundColor: colors.white,
        ...shadow
    },
    // The field runs under the leading icon, so that a tap on the magnifier reaches it.
    back: {position: 'absolute', left: 0},
    magnifier: {position: 'absolute', left: space.m, pointerEvents: 'none'},
    field: {
        ...typeScale.body,
        flex: 1,
        minWidth: 0,
        minHeight: TOUCH_SIZE,
        paddingVertical: 0,
        paddingLeft: TOUCH_SIZE,
        paddingRight: space.s,
        color: colors.text,
        outlineStyle: 'solid',
        outlineWidth: 0
    }
});

export default SearchBar;
