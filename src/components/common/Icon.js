import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { ICONS } from './icons';

export default memo(function Icon({ name, tone = 'text', size = 20 }) {
    const Drawing = ICONS[name];
    return (
        <Drawing color={useColors()[tone]} size={size} strokeWidth={1.9} style={styles.icon} aria-hidden />
    );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
