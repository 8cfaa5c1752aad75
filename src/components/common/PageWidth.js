import { StyleSheet } from 'react-native';
import { READABLE_WIDTH, SPACE } from '../../theme/theme';
import Stack from './Stack';

/** Keeps content off the screen's edges and, unless `wide`, to a width that reads well. */
export default function PageWidth({ wide, style, ...rest }) {
    return <Stack style={[styles.page, !wide && styles.readable, style]} {...rest} />;
}

const styles = StyleSheet.create({
    page: { width: '100%', marginHorizontal: 'auto', paddingHorizontal: SPACE.edge, paddingBottom: SPACE.md },
    readable: { maxWidth: READABLE_WIDTH },
});
