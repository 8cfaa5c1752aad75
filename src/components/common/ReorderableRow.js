import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { themedStyles } from '../../context/ThemeContext';
import { RADIUS, SPACE, TOUCH } from '../../theme/theme';
import Icon from './Icon';
import IconButton from './IconButton';
import { Box } from './primitives';

export default memo(function ReorderableRow({
    index,
    name,
    Item,
    shift,
    lifted,
    onMeasure,
    onEdit,
    onDrag,
    onMenu,
    ...itemProps
}) {
    const styles = useStyles();
    const [distance, setDistance] = useState(0);

    // Memoised as elements, so that typing in the row doesn't set the gesture up again.
    const [handle, menu] = useMemo(() => {
        const pan = Gesture.Pan()
            .runOnJS(true)
            .minDistance(2)
            .onUpdate(({ translationY }) => {
                setDistance(translationY);
                onDrag(index, translationY, false);
            })
            .onEnd(({ translationY }, completed) => {
                setDistance(0);
                onDrag(index, completed ? translationY : 0, true);
            });
        return [
            <GestureDetector key="handle" gesture={pan}>
                <View style={styles.handle} testID={`Drag ${name}`}>
                    <Icon name="grip" tone="soft" size={18} />
                </View>
            </GestureDetector>,
            <IconButton
                key="menu"
                bare
                icon="more"
                label={`Move or remove ${name.toLowerCase()}`}
                onPress={() => onMenu(index)}
            />,
        ];
    }, [index, name, onDrag, onMenu, styles]);

    return (
        <View
            onLayout={({ nativeEvent }) => onMeasure(index, nativeEvent.layout.height)}
            style={[
                styles.row,
                lifted && styles.lifted,
                { transform: [{ translateY: lifted ? distance : shift }] },
            ]}
        >
            {handle}
            <Box style={styles.item}>
                <Item name={name} onChange={(item) => onEdit(index, item)} {...itemProps} />
            </Box>
            {menu}
        </View>
    );
});

const useStyles = themedStyles((colors) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        paddingVertical: SPACE.xs,
        borderBottomWidth: 1,
        borderColor: colors.line,
    },
    lifted: { zIndex: 1, backgroundColor: colors.well, borderRadius: RADIUS.md },
    handle: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
    item: { flex: 1 },
}));
