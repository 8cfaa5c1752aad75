import Svg, { Circle, Ellipse, Line, Path, Polygon, Polyline, Rect } from 'react-native-svg';

const ELEMENTS = {
    svg: Svg,
    circle: Circle,
    ellipse: Ellipse,
    line: Line,
    path: Path,
    polygon: Polygon,
    polyline: Polyline,
    rect: Rect,
};

export const elementFor = (tag) => ELEMENTS[tag];
