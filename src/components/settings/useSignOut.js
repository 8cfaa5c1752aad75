import { useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useEdit } from '../../hooks/useEdit';
import { countLabel, listLabel } from '../../utils/common/text';
import MenuSheet from '../sheets/MenuSheet';

/** Takes what `selectWaiting` counts, and asks first if there is any. */
export function useSignOut({ changes, drafts }) {
    const { session } = useServices();
    const { openSheet } = useOverlays();
    const { attempt } = useEdit();
    if (changes + drafts === 0) return () => attempt(session.signOut);

    const waiting = [
        changes > 0 && `${countLabel(changes, 'change')} not backed up`,
        drafts > 0 && countLabel(drafts, 'unsaved draft'),
    ].filter(Boolean);
    const items = [
        {
            icon: 'signOut',
            label: 'Sign out anyway',
            detail: 'Your records stay on this device until you next sign in here',
            onPress: session.signOut,
        },
        changes === 0 && {
            icon: 'trash',
            danger: true,
            label: 'Discard drafts and sign out',
            detail: 'Nothing stays on this device',
            onPress: () => session.signOut({ discardDrafts: true }),
        },
    ];
    return () =>
        openSheet(
            <MenuSheet
                title="Some work is only on this device"
                subtitle={`You have ${listLabel(waiting)}.`}
                items={items}
            />,
        );
}
