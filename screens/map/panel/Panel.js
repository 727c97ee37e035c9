import {useEffect, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {space} from '../../components';

const DOUBLE_TAP_MS = 300;

/** Content that scrolls above a row of buttons. When `isCramped` the buttons scroll too. */
const Panel = ({buttons, isCramped, children}) => {
    // Stop appears where Start was, and the second half of a double tap must not press it.
    const [isNew, setIsNew] = useState(true);
    useEffect(() => {
        const timer = setTimeout(() => setIsNew(false), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, []);
    const buttonRow = (
        <View collapsable={false} style={[styles.buttons, isNew && styles.untouchable]}>
            {buttons}
        </View>
    );
    return (
        <>
            <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" style={styles.scroll}>
                <View style={styles.content}>{children}</View>
                {isCramped && buttonRow}
            </ScrollView>
            {!isCramped && buttonRow}
        </>
    );
};

const styles = StyleSheet.create({
    scroll: {flexGrow: 0},
    content: {gap: space.s, paddingTop: space.m, paddingHorizontal: space.l},
    untouchable: {pointerEvents: 'none'},
    buttons: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: space.s,
        paddingVertical: space.m,
        paddingHorizontal: space.l
    }
});

export default Panel;
