import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import Text from '../../components/common/Text';
import TextField from '../../components/fields/TextField';
import BackupStatus from '../../components/settings/BackupStatus';
import DeleteAccountSheet from '../../components/settings/DeleteAccountSheet';
import { useSignOut } from '../../components/settings/useSignOut';
import FormSheet from '../../components/sheets/FormSheet';
import { useAccount } from '../../context/AccountContext';
import { useOverlays } from '../../context/OverlayContext';
import { useAction } from '../../hooks/useAction';
import { useRecords } from '../../hooks/useRecords';
import { shareFile } from '../../services/sharing';
import { saveRecord } from '../../store/edit';
import { exportRecords } from '../../store/exportRecords';
import { selectWaiting } from '../../store/selectors';
import { problemsOf } from '../../utils/records/fields';

export default function SettingsScreen() {
    const dispatch = useDispatch();

    const { user } = useAccount();
    const { openSheet } = useOverlays();
    const [profile] = useRecords('profile');
    const waiting = useSelector(selectWaiting, shallowEqual);
    const signOut = useSignOut(waiting);
    const pulledOnce = useSelector((state) => state.status.pulledOnce);
    const exporting = useAction(async () =>
        shareFile('Bellbook data', 'json', JSON.stringify(await dispatch(exportRecords()))),
    );

    const editName = () =>
        openSheet(
            <FormSheet
                title="Your name"
                initial={{ displayName: profile?.displayName ?? '' }}
                validate={(values) => problemsOf('profile', values)}
                submitLabel="Save name"
                onSubmit={(values) =>
                    dispatch(saveRecord('profile', profile, { ...values, authId: user.uid }))
                }
            >
                {({ field }) => <TextField label="Name" {...field('displayName')} />}
            </FormSheet>,
        );

    return (
        <Screen title="Settings">
            <BackupStatus waiting={waiting.changes} pulledOnce={pulledOnce} />
            <Section title="Account">
                <Row
                    icon="edit"
                    title={profile?.displayName ?? 'Add your name'}
                    subtitle={user.email}
                    onPress={editName}
                />
                <Row
                    plain
                    icon="share"
                    title="Export my data"
                    subtitle={
                        exporting.error ??
                        (exporting.busy ? 'Gathering your records' : 'Every record, as one JSON file')
                    }
                    subtitleTone={exporting.error ? 'absent' : 'soft'}
                    disabled={!pulledOnce}
                    onPress={exporting.run}
                />
                <Row plain icon="signOut" title="Sign out" onPress={signOut} />
                <Row
                    plain
                    icon="trash"
                    tone="absent"
                    title="Delete account"
                    onPress={() => openSheet(<DeleteAccountSheet />)}
                />
            </Section>
            <Section padded title="Privacy">
                <Text tone="soft">
                    No other account can see your records. The assistant knows your students by first name
                    only. A last name that you type by itself may still reach it, as will one in a photo or
                    recording. Nothing it suggests is saved until you save it.
                </Text>
            </Section>
        </Screen>
    );
}
