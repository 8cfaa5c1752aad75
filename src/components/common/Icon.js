import { createElement, memo } from 'react';
import { useColors } from '../../context/ThemeContext';
import { ICONS } from './icons';
import { elementFor } from './svgElements';

const PEN = {
    fill: 'none',
    strokeWidth: 1.9,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    style: { flexShrink: 0 },
};
const Svg = elementFor('svg');

export default memo(function Icon({ name, tone = 'text', size = 20 }) {
    return (
        <Svg viewBox="0 0 24 24" width={size} height={size} stroke={useColors()[tone]} aria-hidden {...PEN}>
            {ICONS[name].node.map(([tag, attributes], key) =>
                createElement(elementFor(tag), { ...attributes, key }),
            )}
        </Svg>
    );
});
