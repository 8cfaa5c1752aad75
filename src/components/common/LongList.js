import { useEffect, useRef } from 'react';
import { FlatList } from 'react-native';

/** Scrolls `entries` that each have a `key`, drawing only those near the view. A new `query` starts it from the top. */
export default function LongList({ entries, renderEntry, header, rowsInView, query, contentStyle }) {
    const list = useRef(null);
    useEffect(() => list.current.scrollToOffset({ offset: 0, animated: false }), [query]);
    return (
        <FlatList
            ref={list}
            data={entries}
            renderItem={({ item }) => renderEntry(item)}
            ListHeaderComponent={header}
            contentContainerStyle={contentStyle}
            initialNumToRender={rowsInView}
            windowSize={9}
            keyboardShouldPersistTaps="handled"
            // Clipping takes the focus from a field on Android.
            removeClippedSubviews={false}
        />
    );
}
