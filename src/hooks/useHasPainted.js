import { startTransition, useEffect, useState } from 'react';
import { nextPaint } from '../services/nextPaint';

/** False until the component's first frame is on the screen. */
export function useHasPainted() {
    const [painted, setPainted] = useState(false);
    useEffect(() => void nextPaint().then(() => startTransition(() => setPainted(true))), []);
    return painted;
}
