import {ScrollView, StyleSheet, View} from 'react-native';
import {space} from '../../components';

/** Content that scrolls above a row of buttons. When `isCramped` the buttons scroll too. */
const Panel = ({buttons, isCramped, children}) => {
    const buttonRow = <View style={styles.buttons}>{buttons}</View>;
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
    buttons: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: space.s,
        paddingVertical: space.m,
        paddingHorizontal: space.l
    }
});

export default Panel;
