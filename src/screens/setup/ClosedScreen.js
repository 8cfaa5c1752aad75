import Button from '../../components/common/Button';
import CenteredPage from '../../components/common/CenteredPage';
import EmptyState from '../../components/common/EmptyState';
import { useServices } from '../../context/ServicesContext';

const REASONS = {
    elsewhere: {
        icon: 'copy',
        title: 'Bellbook is open in another tab',
        message: 'One tab at a time keeps your records from being overwritten.',
        action: 'Use here',
    },
    newerFormat: {
        icon: 'up',
        title: 'Update Bellbook',
        message: 'A newer version saved these records. They are untouched, and will open once you update.',
        action: 'Try again',
    },
    unreadable: {
        icon: 'alert',
        title: 'Your records couldn’t be read',
        message: 'This device’s storage didn’t answer. Nothing has been changed.',
        action: 'Try again',
    },
};

/** Why the account's files aren't open here. */
export default function ClosedScreen({ reason }) {
    const { session } = useServices();
    const { action, ...explanation } = REASONS[reason];
    return (
        <CenteredPage>
            <EmptyState {...explanation}>
                <Button label={action} onPress={() => session.start({ takeOver: true })} />
                {reason !== 'elsewhere' && (
                    <Button label="Sign out" variant="link" onPress={session.signOut} />
                )}
            </EmptyState>
        </CenteredPage>
    );
}
