import {StyleSheet, View} from 'react-native';
import {Button, colors, radius, space, Text} from '../../components';

const Step = ({number, text, hint, action}) => (
    <View style={styles.step}>
        <View style={styles.badge}>
            <Text size="caption" weight="semiBold" color="white" maxFontSizeMultiplier={1.4}>
                {number}
            </Text>
        </View>
        <View style={styles.body}>
            <Text>{text}</Text>
            {hint && (
                <Text size="caption" color="muted">
                    {hint}
                </Text>
            )}
            {action && <Button small kind="tonal" style={styles.action} {...action} />}
        </View>
    </View>
);

const styles = StyleSheet.create({
    step: {flexDirection: 'row', gap: space.m},
    badge: {
        width: 26,
        height: 26,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        backgroundColor: colors.primary
    },
    body: {flex: 1, gap: space.xs},
    action: {alignSelf: 'flex-start', marginVertical: space.xs}
});

export default Step;
