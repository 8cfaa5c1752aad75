import { useRef, useState } from 'react';
import { useOverlays } from '../../context/OverlayContext';
import { useHasPainted } from '../../hooks/useHasPainted';
import { useStableCallback } from '../../hooks/useStableCallback';
import { moveItem, removeAt, replaceAt } from '../../utils/common/lists';
import MenuSheet from '../sheets/MenuSheet';
import ReorderableRow from './ReorderableRow';

const ROWS_IN_FIRST_FRAME = 3;

// A row is passed once the drag covers half of it.
function dropIndex(heights, from, distance) {
    const step = Math.sign(distance);
    let index = from;
    for (let left = Math.abs(distance); left > heights[index + step] / 2; left -= heights[index])
        index += step;
    return index;
}

/**
 * Rows that are edited in place, and moved by dragging or from their menus. `Item` gets { item, name, onChange }
 * and `itemProps`. For typing, `onChange` also gets the row's name, so that a run of keys can be one undo step.
 */
export default function Reorderable({ items, noun, Item, itemProps, focusIndex, onChange }) {
    const { openSheet } = useOverlays();
    const painted = useHasPainted();
    const heights = useRef([]);
    const [drag, setDrag] = useState(null);

    const onMeasure = useStableCallback((index, height) => {
        heights.current[index] = height;
    });
    const onEdit = useStableCallback((index, item) =>
        onChange(replaceAt(items, index, item), `${noun} ${index}`),
    );
    const onDrag = useStableCallback((from, distance, dropped) => {
        const to = dropIndex(heights.current.slice(0, items.length), from, distance);
        if (dropped && to !== from) onChange(moveItem(items, from, to));
        if (dropped || to !== drag?.to) setDrag(dropped ? null : { from, to, height: heights.current[from] });
    });
    const onMenu = useStableCallback((index) => {
        const move = (step) => () => onChange(moveItem(items, index, index + step));
        const choices = [
            index > 0 && { icon: 'up', label: 'Move up', onPress: move(-1) },
            index < items.length - 1 && { icon: 'down', label: 'Move down', onPress: move(1) },
            { icon: 'trash', label: 'Remove', danger: true, onPress: () => onChange(removeAt(items, index)) },
        ];
        openSheet(<MenuSheet title={`${noun} ${index + 1}`} items={choices} />);
    });

    function shiftOf(index) {
        if (drag && index > drag.from && index <= drag.to) return -drag.height;
        return drag && index < drag.from && index >= drag.to ? drag.height : 0;
    }

    const handlers = { onMeasure, onEdit, onDrag, onMenu };
    return (painted ? items : items.slice(0, ROWS_IN_FIRST_FRAME)).map((item, index) => (
        <ReorderableRow
            key={index}
            index={index}
            item={item}
            name={`${noun} ${index + 1}`}
            Item={Item}
            autoFocus={index === focusIndex}
            shift={shiftOf(index)}
            lifted={drag?.from === index}
            {...itemProps}
            {...handlers}
        />
    ));
}
