import { Children } from 'react';
import { themedStyles } from '../../context/ThemeContext';
import { RADIUS, SPACE } from '../../theme/theme';
import { Box } from './primitives';

/** With `rows`, each child is a row and a line runs between them. */
export default function Card({ rows, children, style, ...rest }) {
    const styles = useStyles();
    return (
        <Box style={[styles.card, !rows && styles.padded, style]} {...rest}>
            {rows
                ? Children.toArray(children).flatMap((child, index) =>
                      index === 0 ? child : [<Box key={`line${child.key}`} style={styles.line} />, child],
                  )
                : children}
        </Box>
    );
}

const useStyles = themedStyles((colors) => ({
    card: { backgroundColor: colors.card, borderRadius: RADIUS.lg, borderWidth: 1, borderColor: colors.line },
    padded: { padding: SPACE.lg, gap: SPACE.md },
    line: { height: 1, marginHorizontal: SPACE.lg, backgroundColor: colors.line },
}));
