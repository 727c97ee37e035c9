import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SLOTS, bookmarkIn} from '../../../utils/bookmarks';
import {formatPoint} from '../../../utils/point';
import {Chip, space, Text} from '../../components';

const MIN_CHIP_WIDTH = 100;

const SlotPicker = ({bookmarks, chosenSlot, isMissed, onChoose}) => {
    const {fontScale} = useWindowDimensions();
    const taken = bookmarkIn(bookmarks, chosenSlot);
    const note = taken
        ? `Overwrites “${taken.label}” at ${formatPoint(taken)}`
        : !chosenSlot && 'All five slots are full. Choose one to overwrite.';
    return (
        <View role="group" aria-label="Slot">
            <Text aria-hidden size="caption" weight="medium" color="muted">
                Slot
            </Text>
            <View style={styles.chips}>
                {SLOTS.map(slot => {
                    const label = bookmarkIn(bookmarks, slot)?.label ?? 'Empty slot';
                    return (
                        <Chip
                            key={slot}
                            narrow
                            testID={`bookmark-slot-${slot}`}
                            icon={`numeric-${slot}-circle${bookmarkIn(bookmarks, slot) ? '' : '-outline'}`}
                            label={label}
                            aria-label={`Slot ${slot}: ${label}`}
                            selected={slot === chosenSlot}
                            style={[styles.chip, {flexBasis: MIN_CHIP_WIDTH * fontScale}]}
                            onPress={() => onChoose(slot)}
                        />
                    );
                })}
            </View>
            {note && (
                <Text
                    role={isMissed ? 'alert' : undefined}
                    accessibilityLiveRegion="polite"
                    size="caption"
                    weight={isMissed ? 'semiBold' : 'regular'}
                    color={isMissed ? 'error' : 'warning'}>
                    {note}
                </Text>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s},
    chip: {flexGrow: 1}
});

export default SlotPicker;
