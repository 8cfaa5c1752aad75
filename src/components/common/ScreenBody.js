import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../context/ThemeContext';
import { SPACE } from '../../theme/theme';
import ErrorNotice from './ErrorNotice';
import PageWidth from './PageWidth';
import { Box, Scroller } from './primitives';
import Stack from './Stack';

/** With `list`, the children scroll themselves. The `footer` holds the main action, and shows the `error`. */
export default function ScreenBody({ list, wide, footer, error, children }) {
    const styles = useStyles();
    const { bottom } = useSafeAreaInsets();
    return (
        <Box style={styles.fill}>
            {list ? (
                <Box style={styles.fill}>{children}</Box>
            ) : (
                <Scroller tabIndex={0}>
                    <PageWidth wide={wide} style={{ paddingBottom: SPACE.xl + (footer ? 0 : bottom) }}>
                        {children}
                    </PageWidth>
                </Scroller>
            )}
            {footer ? (
                <Box style={[styles.footer, { paddingBottom: bottom }]}>
                    <PageWidth gap="sm">
                        {error ? <ErrorNotice message={error} /> : null}
                        <Stack row wrap gap="sm">
                            {footer}
                        </Stack>
                    </PageWidth>
                </Box>
            ) : null}
        </Box>
    );
}

const useStyles = themedStyles((colors) => ({
    fill: { flex: 1 },
    footer: {
        paddingTop: SPACE.md,
        backgroundColor: colors.card,
        borderTopWidth: 1,
        borderTopColor: colors.line,
    },
}));
