import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';
import { RADIUS, READABLE_WIDTH, SPACE } from '../../theme/theme';
import { Box } from './primitives';
import SectionTitle from './SectionTitle';
import Stack from './Stack';

const idOf = (item) => item.id;

function entriesOf(sections, keyOf, reuseRows) {
    let rows = 0;
    return sections
        .filter(({ data }) => data.length > 0)
        .flatMap(({ title, action, data }, position) => [
            ...(title ? [{ key: `title ${position}`, title, action }] : []),
            ...data.map((item, index) => ({
                key: String(reuseRows ? (rows += 1) : keyOf(item)),
                item,
                first: index === 0,
                last: index === data.length - 1,
            })),
        ]);
}

/**
 * A screen's scrolling body: `sections` of { title, action, data } drawn as cards, only near the view.
 * A list that is `refilling` on each key shows one screenful, and with `reuseRows` it keeps their views.
 */
export default function CardList({
    sections,
    renderItem,
    keyOf = idOf,
    header,
    footer,
    rowsInView = 12,
    refilling,
    reuseRows,
}) {
    const styles = useStyles();
    const [scrolled, setScrolled] = useState(false);
    const entries = useMemo(() => entriesOf(sections, keyOf, reuseRows), [sections, keyOf, reuseRows]);

    const renderEntry = ({ item: { title, action, item, first, last } }) =>
        title ? (
            <SectionTitle title={title} action={action} />
        ) : (
            <Box style={[styles.slice, first && styles.first, last && styles.last]}>
                {!first && <Box style={styles.line} />}
                {renderItem(item)}
            </Box>
        );

    return (
        <FlatList
            data={refilling ? entries.slice(0, rowsInView) : entries}
            renderItem={renderEntry}
            ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
            ListFooterComponent={footer ? <Stack>{footer}</Stack> : null}
            contentContainerStyle={styles.content}
            initialNumToRender={rowsInView}
            // Little is drawn ahead until she scrolls, so that the first taps have the thread to themselves.
            onScroll={() => setScrolled(true)}
            maxToRenderPerBatch={scrolled ? 20 : 6}
            windowSize={scrolled ? 21 : 5}
            keyboardShouldPersistTaps="handled"
            // Clipping takes the focus from a field on Android.
            removeClippedSubviews={false}
        />
    );
}

const useStyles = themedStyles((colors) => ({
    content: {
        width: '100%',
        maxWidth: READABLE_WIDTH,
        alignSelf: 'center',
        paddingHorizontal: SPACE.edge,
        paddingBottom: SPACE.lg,
    },
    header: { paddingBottom: SPACE.md },
    slice: {
        backgroundColor: colors.card,
        borderColor: colors.line,
        borderLeftWidth: 1,
        borderRightWidth: 1,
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
