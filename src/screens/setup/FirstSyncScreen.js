import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import Progress from '../../components/common/Progress';
import Screen from '../../components/common/Screen';
import { useServices } from '../../context/ServicesContext';
import { useOnline } from '../../hooks/useOnline';
import { NEEDS_CONNECTION } from '../../utils/common/errors';
import { countLabel } from '../../utils/common/text';

function Fetching() {
    const { session } = useServices();
    const { pulledCount, firstPullFailed } = useSelector((state) => state.status);
    if (!useOnline())
        return (
            <EmptyState
                icon="cloudOff"
                title={NEEDS_CONNECTION}
                message="Your records will arrive as soon as this device is online."
            />
        );
    if (!firstPullFailed)
        return (
            <Progress
                message="Fetching your records"
                detail={`${countLabel(pulledCount, 'record')} so far`}
            />
        );
    return (
        <EmptyState
            icon="cloudOff"
            title="Couldn’t fetch your records"
            message="This network may be blocking Bellbook. It will keep trying."
        >
            <Button label="Try again" onPress={session.syncNow} />
        </EmptyState>
    );
}

/** Stands in for every screen until a new device has the whole account, since half of it would mislead. */
export default function FirstSyncScreen() {
    const { navigate } = useNavigation();
    return (
        <Screen
            large
            title="Welcome back"
            actions={<IconButton icon="settings" label="Settings" onPress={() => navigate('Settings')} />}
        >
            <Fetching />
        </Screen>
    );
}
