import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { askAssistant } from '../services/assistant';
import { scrubberFor } from '../store/scrubber';
import { messageOf, NEEDS_CONNECTION } from '../utils/common/errors';
import { useOnline } from './useOnline';

/** `ask(buildCall)` resolves to the reply, or to undefined if it failed, was cancelled or came too late. */
export function useAssistant(courseId) {
    const services = useServices();
    const dispatch = useDispatch();
    const online = useOnline();
    const awaited = useRef(null);
    const [state, setState] = useState({});

    useEffect(
        () => () => {
            awaited.current = null;
        },
        [],
    );

    function settle(next) {
        awaited.current = null;
        setState(next);
    }

    async function ask(buildCall) {
        if (awaited.current || !online) return undefined;
        const asking = dispatch(scrubberFor(courseId)).then((scrub) =>
            askAssistant(services, buildCall(scrub)),
        );
        awaited.current = asking;
        setState({ busy: true });
        const { reply, error } = await asking.then(
            (value) => ({ reply: value }),
            (failure) => ({ error: messageOf(failure) }),
        );
        if (awaited.current !== asking) return undefined;
        settle({ error });
        return reply;
    }

    return {
        ask,
        cancel: () => settle({}),
        busy: state.busy,
        online,
        error: online ? state.error : NEEDS_CONNECTION,
    };
}
