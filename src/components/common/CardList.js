import { useMemo } from 'react';
import { Platform } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';
import { RADIUS, READABLE_WIDTH, SPACE } from '../../theme/theme';
import LongList from './LongList';
import { Box } from './primitives';
import SectionTitle from './SectionTitle';
import Stack from './Stack';

const idOf = (item) => item.id;

/** For rows that hold no state of their own: a new list then fills the old rows' views. */
export const byPlace = (item, place) => place;

function entriesOf(sections, keyOf) {
    const entries = [];
    let [titles, rows] = [0, 0];
    for (const { title, action, data } of sections) {
        if (title && data.length > 0) entries.push({ key: `title ${(titles += 1)}`, title, action });
        data.forEach((item, index) =>
            entries.push({
                key: String(keyOf(item, (rows += 1))),
                item,
                first: index === 0,
                last: index === data.length - 1,
            }),
        );
    }
    return entries;
}

/** A screen's scrolling body: `sections` of { title, action, data } drawn as cards. A new `query`, such as a search or a week, starts it from the top. */
export default function CardList({ sections, renderItem, keyOf = idOf, header, rowsInView = 12, query }) {
    const styles = useStyles();
    const entries = useMemo(() => entriesOf(sections, keyOf), [sections, keyOf]);

    const renderEntry = ({ key, title, action, item, first, last }) =>
        title ? (
            <SectionTitle key={key} title={title} action={action} />
        ) : (
            <Box key={key} style={[styles.slice, first && styles.first, last && styles.last]}>
                {!first && <Box style={styles.line} />}
                {renderItem(item)}
            </Box>
        );

    return (
        <LongList
            entries={entries}
            renderEntry={renderEntry}
            header={header ? <Stack style={styles.header}>{header}</Stack> : null}
            rowsInView={rowsInView}
            query={query}
            contentStyle={styles.content}
        />
    );
}

const useStyles = themedStyles((colors) => ({
    content: {
        width: '100%',
        maxWidth: READABLE_WIDTH,
        marginHorizontal: 'auto',
        paddingHorizontal: SPACE.edge,
        paddingBottom: SPACE.lg,
    },
    header: { paddingBottom: SPACE.md },
    slice: {
        backgroundColor: colors.card,
        borderColor: colors.line,
        borderLeftWidth: 1,
        borderRightWidth: 1,
        // Lets a browser repaint one row without the others.
        ...Platform.select({ web: { contain: 'content' } }),
    },
    first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
    last: {
        borderBottomWidth: 1,
        borderBottomLeftRadius: RADIUS.lg,
        borderBottomRightRadius: RADIUS.lg,
        marginBottom: SPACE.sm,
    },
    line: { height: 1, marginHorizontal: SPACE.lg, backgroundColor: colors.line },
}));
