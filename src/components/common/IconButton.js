import { memo } from 'react';
import { themedStyles } from '../../context/ThemeContext';
import { RADIUS, TOUCH } from '../../theme/theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** `bare` leaves the frame off, for use inside a card. */
export default memo(function IconButton({ icon, label, bare, ...rest }) {
    const styles = useStyles();
    return (
        <Touchable aria-label={label} style={[styles.button, !bare && styles.framed]} {...rest}>
            <Icon name={icon} tone={bare ? 'soft' : 'primary'} />
        </Touchable>
    );
});

const useStyles = themedStyles((colors) => ({
    button: {
        width: TOUCH,
        height: TOUCH,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.md,
    },
    framed: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
}));
