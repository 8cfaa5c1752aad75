import { useRef, useState } from 'react';
import { messageOf } from '../utils/common/errors';
import { useStableCallback } from './useStableCallback';

/** Runs a job once however often it is tapped, and holds its `error` in words for the teacher. */
export function useAction(job) {
    const running = useRef(false);
    const [state, setState] = useState({});

    const run = useStableCallback(async (...args) => {
        if (running.current) return;
        running.current = true;
        setState({ busy: true });
        try {
            await job(...args);
            setState({});
        } catch (error) {
            setState({ error: messageOf(error) });
        } finally {
            running.current = false;
        }
    });

    return { ...state, run };
}
