import { startTransition, useEffect, useState } from 'react';
import { nextPaint } from '../services/nextPaint';

/** False until the component's first frame is on the screen, and again after each change of `subject`. */
export function useHasPainted(subject = true) {
    const [painted, setPainted] = useState();
    useEffect(() => void nextPaint().then(() => startTransition(() => setPainted(subject))), [subject]);
    return painted === subject;
}
