// Plain elements that take React Native styles. react-native-web's own set up layout and responder hooks for
// every instance, which makes opening a screen markedly slower.
import { unstable_createElement as element, StyleSheet } from 'react-native';
import './primitives.css';

const clamp = (lines) => ({
    display: '-webkit-box',
    WebkitBoxOrient: 'vertical',
    WebkitLineClamp: lines,
    overflow: 'hidden',
});

export const box = ({ style, accessible, ...rest }) =>
    element('div', { ...rest, style: [styles.box, style] });

export const Box = box;

export const words = ({ style, numberOfLines, allowFontScaling, ...rest }) =>
    element('div', { ...rest, style: [styles.words, numberOfLines && clamp(numberOfLines), style] });

export const pressable = ({ style, onPress, ...rest }) =>
    element('button', { ...rest, onClick: onPress, style: [styles.box, styles.press, style] });

export const Scroller = (props) => element('div', { ...props, style: styles.scroller });

// A browser makes room for its keyboard by itself.
export const AboveKeyboard = Box;

const styles = StyleSheet.create({
    box: {
        display: 'flex',
        flexDirection: 'column',
        alignItems: 'stretch',
        flex: 'none',
        boxSizing: 'border-box',
        minWidth: 0,
        minHeight: 0,
        borderWidth: 0,
        borderStyle: 'solid',
    },
    // Contained, so that a change inside it is laid out without the rest of the page.
    scroller: { flex: 1, overflowX: 'hidden', overflowY: 'auto', contain: 'strict' },
    words: {
        boxSizing: 'border-box',
        margin: 0,
        minWidth: 0,
        fontWeight: 'normal',
        whiteSpace: 'pre-wrap',
        overflowWrap: 'break-word',
        unicodeBidi: 'plaintext',
    },
    press: {
        padding: 0,
        margin: 0,
        backgroundColor: 'transparent',
        cursor: 'pointer',
        touchAction: 'manipulation',
    },
});
