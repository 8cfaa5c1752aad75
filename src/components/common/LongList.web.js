// A list that grows as it is scrolled. FlatList measures every row, which takes a browser longer than drawing it.
import { startTransition, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Scroller } from './primitives';

const [FIRST_STEP, SCROLLING_STEP] = [4, 20];

export default function LongList({ entries, renderEntry, header, rowsInView, query, contentStyle }) {
    const scroller = useRef(null);
    const end = useRef(null);
    const fromTheTop = { query, count: rowsInView, scrolled: false };
    const [drawn, setDrawn] = useState(fromTheTop);
    if (drawn.query !== query) setDrawn(fromTheTop);
    const { count, scrolled } = drawn;
    const hasMore = count < entries.length;
    // Rows drawn ahead under a search would only be taken down again by the next key.
    const ahead = (scrolled && '400%') || (query === undefined ? '150%' : '10%');

    useEffect(() => {
        if (!hasMore) return undefined;
        const grow = () =>
            setDrawn((old) => ({ ...old, count: old.count + (old.scrolled ? SCROLLING_STEP : FIRST_STEP) }));
        const watcher = new IntersectionObserver(
            (sightings) => sightings.at(-1).isIntersecting && startTransition(grow),
            {
                root: scroller.current,
                rootMargin: `${ahead} 0px`,
            },
        );
        watcher.observe(end.current);
        return () => watcher.disconnect();
    }, [hasMore, count, ahead]);

    // Asking the page where it is scrolled to would make it lay itself out early.
    const offset = useRef(0);
    useEffect(() => void (offset.current > 0 && scroller.current.scrollTo(0, 0)), [query]);
    function onScroll({ currentTarget }) {
        offset.current = currentTarget.scrollTop;
        if (!scrolled && offset.current > 0) setDrawn((old) => ({ ...old, scrolled: true }));
    }

    return (
        <Scroller ref={scroller} onScroll={onScroll}>
            <Box style={[contentStyle, styles.content]}>
                {header}
                {entries.slice(0, count).map(renderEntry)}
                <Box ref={end} />
            </Box>
        </Scroller>
    );
}

// In a flex column, one row's change would have them all measured again.
const styles = StyleSheet.create({ content: { display: 'block' } });
