import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import Progress from '../../components/common/Progress';
import Screen from '../../components/common/Screen';
import { useOnline } from '../../hooks/useOnline';
import { NEEDS_CONNECTION } from '../../utils/common/errors';
import { countLabel } from '../../utils/common/text';

/** Stands in for every screen until a new device has the whole account, since half of it would mislead. */
export default function FirstSyncScreen() {
    const { navigate } = useNavigation();
    const count = useSelector((state) => state.status.pulledCount);
    return (
        <Screen
            large
            title="Welcome back"
            actions={<IconButton icon="settings" label="Settings" onPress={() => navigate('Settings')} />}
        >
            {useOnline() ? (
                <Progress message="Fetching your records" detail={`${countLabel(count, 'record')} so far`} />
            ) : (
                <EmptyState
                    icon="cloudOff"
                    title={NEEDS_CONNECTION}
                    message="Your records will arrive as soon as this device is online."
                />
            )}
        </Screen>
    );
}
