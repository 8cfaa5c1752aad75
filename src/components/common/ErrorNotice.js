import { useEffect } from 'react';
import { useOverlays } from '../../context/OverlayContext';
import Notice from './Notice';

/** An error at the foot of a screen, where an earlier toast would cover it. */
export default function ErrorNotice({ message, actions }) {
    const { dismissToast } = useOverlays();
    useEffect(() => void (message && dismissToast()), [message, dismissToast]);
    return <Notice message={message} actions={actions} />;
}
