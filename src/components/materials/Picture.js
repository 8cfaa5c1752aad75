import { toBase64 } from '@exodus/bytes/base64.js';
import { memo } from 'react';
import { Image, StyleSheet } from 'react-native';
import { RADIUS } from '../../theme/theme';

export default memo(function Picture({ bytes }) {
    return (
        <Image
            source={{ uri: `data:image/png;base64,${toBase64(bytes)}` }}
            aria-label="The generated image"
            resizeMode="contain"
            style={styles.picture}
        />
    );
});

const styles = StyleSheet.create({ picture: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.lg } });
