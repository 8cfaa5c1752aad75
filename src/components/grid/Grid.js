import { useState } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';
import { useHasPainted } from '../../hooks/useHasPainted';
import { useLayout } from '../../hooks/useLayout';
import { RADIUS, READABLE_WIDTH, SPACE, TOUCH } from '../../theme/theme';
import { Box } from '../common/primitives';
import GridScroller, { Pinned } from './GridScroller';

const between = (from, to) => Array.from({ length: Math.max(0, to - from) }, (_, index) => from + index);

/**
 * Rows by columns, with the heading row, the names and the totals held in place. Only cells near the view
 * are drawn. `lead` is { width, render }, and `cell` and `total` have a `heading` too. A cell's two take the column.
 */
export default function Grid({
    label,
    rows,
    columns,
    rowKey,
    columnKey,
    lead,
    cell,
    total,
    headingHeight = TOUCH,
    startAtEnd,
    editedRow,
}) {
    const styles = useStyles();
    const screen = useLayout();
    const spare = useHasPainted() ? 2 : 0;
    const [size, setSize] = useState({
        width: Math.min(screen.width, READABLE_WIDTH) - 2 * SPACE.edge - 2,
        height: screen.height / 2,
    });
    const grow = Math.max(1, screen.scale * 0.8);
    const [rowHeight, cellWidth, totalWidth] = [TOUCH, cell.width, total.width].map(
        (length) => length * grow,
    );
    // Whole columns fit beside the names, which take what is left over.
    const columnsInView = Math.max(1, Math.floor((size.width - lead.width - totalWidth) / cellWidth));
    const leadWidth = size.width - totalWidth - Math.min(columnsInView, columns.length) * cellWidth;
    const overflow = Math.max(0, columns.length - columnsInView);
    const [corner, setCorner] = useState({ row: 0, column: startAtEnd ? overflow : 0 });

    const rowsInView = Math.ceil(size.height / rowHeight);
    const firstRow = Math.max(0, Math.min(corner.row, rows.length - rowsInView));
    const shownRows = between(
        Math.max(0, firstRow - spare),
        Math.min(rows.length, firstRow + rowsInView + spare),
    );
    const firstColumn = Math.min(corner.column, overflow);
    const shownColumns = between(
        Math.max(0, firstColumn - spare),
        Math.min(columns.length, firstColumn + columnsInView + spare),
    );

    const onScroll = ({ x, y }) =>
        setCorner((old) => {
            const [row, column] = [
                y === undefined ? old.row : Math.round(y / rowHeight),
                x === undefined ? old.column : Math.round(x / cellWidth),
            ];
            return row === old.row && column === old.column ? old : { row, column };
        });

    const line = (start, renderCell, end) => (
        <>
            <Pinned edge="left" style={[styles.lead, { width: leadWidth }]}>
                {start}
            </Pinned>
            {shownColumns.map((index) => (
                <Box
                    key={columnKey(columns[index])}
                    style={[styles.cell, { left: leadWidth + index * cellWidth, width: cellWidth }]}
                >
                    {renderCell(columns[index])}
                </Box>
            ))}
            <Pinned edge="right" style={[styles.total, { width: totalWidth }]}>
                {end}
            </Pinned>
        </>
    );

    // The rows drawn never shrink with the keyboard, or the cell being typed in could go with them.
    const measure = ({ nativeEvent: { layout } }) =>
        layout.width > 0 &&
        setSize((old) => ({ width: layout.width - 2, height: Math.max(old.height, layout.height) }));
    const height = headingHeight * grow + rows.length * rowHeight;
    return (
        <View style={[styles.frame, { height: height + 2 }]} onLayout={measure}>
            <GridScroller
                label={label}
                width={size.width + overflow * cellWidth}
                height={height}
                overflow={overflow * cellWidth}
                insets={{ top: headingHeight * grow, left: leadWidth, right: totalWidth }}
                startAtEnd={startAtEnd}
                editedAt={editedRow * rowHeight}
                onScroll={onScroll}
            >
                <Pinned edge="top" style={[styles.line, styles.headings, { height: headingHeight * grow }]}>
                    {line(null, cell.heading, total.heading)}
                </Pinned>
                {shownRows.map((index) => (
                    <Box
                        key={rowKey(rows[index])}
                        style={[
                            styles.line,
                            styles.row,
                            { top: headingHeight * grow + index * rowHeight, height: rowHeight },
                        ]}
                    >
                        {line(
                            lead.render(rows[index], leadWidth),
                            (column) => cell.render(rows[index], column),
                            total.render(rows[index]),
                        )}
                    </Box>
                ))}
            </GridScroller>
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    frame: {
        flexShrink: 1,
        overflow: 'hidden',
        backgroundColor: colors.card,
        borderRadius: RADIUS.lg,
        borderWidth: 1,
        borderColor: colors.line,
    },
    line: {
        flexDirection: 'row',
        justifyContent: 'space-between',
        borderBottomWidth: 1,
        borderBottomColor: colors.line,
    },
    headings: { zIndex: 2, backgroundColor: colors.card },
    row: { position: 'absolute', left: 0, right: 0 },
    lead: { zIndex: 1, justifyContent: 'center', paddingLeft: SPACE.md, backgroundColor: colors.card },
    cell: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
    total: { zIndex: 1, justifyContent: 'center', backgroundColor: colors.card },
}));
