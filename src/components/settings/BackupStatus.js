import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useOnline } from '../../hooks/useOnline';
import { NEEDS_CONNECTION, PlainError } from '../../utils/common/errors';
import { countLabel } from '../../utils/common/text';
import Button from '../common/Button';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Notice from '../common/Notice';
import Stack from '../common/Stack';
import Text from '../common/Text';

export default function BackupStatus({ waiting, pulledOnce }) {
    const { session } = useServices();
    const online = useOnline();
    const syncing = useAction(async () => {
        await session.connect();
        if (!(await session.syncNow()))
            throw new PlainError(
                'The backup didn’t finish. Your work is safe on this device, and Bellbook will keep trying.',
            );
    });
    const settled = pulledOnce ? 'All changes backed up' : 'Fetching your records';
    return (
        <Card>
            <Stack row>
                <Icon
                    name={waiting > 0 ? 'cloudOff' : 'cloud'}
                    tone={waiting > 0 ? 'late' : 'present'}
                    size={26}
                />
                <Text fill variant="heading" aria-live="polite">
                    {waiting > 0 ? `${countLabel(waiting, 'change')} waiting` : settled}
                </Text>
            </Stack>
            <Notice tone="late" message={online ? syncing.error : NEEDS_CONNECTION} />
            <Button
                variant="tint"
                label="Sync now"
                disabled={!online}
                busy={syncing.busy}
                onPress={syncing.run}
            />
        </Card>
    );
}
