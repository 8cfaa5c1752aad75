import Svg, { Line, Polyline } from 'react-native-svg';
import { useColors } from '../../context/ThemeContext';
import { GOAL_PERCENT } from '../../utils/attendance/rate';
import { Box } from '../common/primitives';

const [WIDTH, HEIGHT, PAD] = [84, 48, 3];

/** The rate over time, above a dashed line at the goal. */
export default function TrendLine({ rates }) {
    const colors = useColors();
    if (rates.length < 2) return null;
    const lowest = Math.min(GOAL_PERCENT, ...rates);
    const y = (rate) => PAD + ((100 - rate) / (100 - lowest)) * (HEIGHT - 2 * PAD);
    const points = rates
        .map((rate, index) => `${PAD + (index * (WIDTH - 2 * PAD)) / (rates.length - 1)},${y(rate)}`)
        .join(' ');
    return (
        <Box
            accessible
            role="img"
            aria-label={`Trend, from ${Math.round(rates[0])}% to ${Math.round(rates.at(-1))}%`}
        >
            <Svg width={WIDTH} height={HEIGHT}>
                <Line
                    x1={0}
                    x2={WIDTH}
                    y1={y(GOAL_PERCENT)}
                    y2={y(GOAL_PERCENT)}
                    stroke={colors.soft}
                    strokeDasharray="3 4"
                />
                <Polyline
                    points={points}
                    fill="none"
                    stroke={colors.primary}
                    strokeWidth={2.5}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            </Svg>
        </Box>
    );
}
