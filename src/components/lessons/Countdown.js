import { useSecond } from '../../hooks/useNow';
import { clockLabel, secondsLeft } from '../../utils/lessons/timer';
import Text from '../common/Text';

export default function Countdown({ timer, minutes }) {
    const seconds = secondsLeft(timer, minutes, useSecond());
    const tone = (timer.pausedAt && 'soft') || (seconds < 0 ? 'late' : 'primary');
    return (
        <Text role="timer" variant="clock" tone={tone} allowFontScaling={false} style={{ flexGrow: 1 }}>
            {clockLabel(seconds)}
        </Text>
    );
}
