import { useWindowDimensions } from 'react-native';
import { textScale } from '../services/device';
import { DESK_WIDTH } from '../theme/theme';

const CRAMPED_BELOW = 300;

/** `cramped` means large text has left no room to set things side by side. */
export function useLayout() {
    const { width, height } = useWindowDimensions();
    const scale = textScale();
    return { width, height, scale, desk: width >= DESK_WIDTH, cramped: width / scale < CRAMPED_BELOW };
}
