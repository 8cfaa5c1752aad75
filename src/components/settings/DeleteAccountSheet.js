import { useServices } from '../../context/ServicesContext';
import Text from '../common/Text';
import TextField from '../fields/TextField';
import FormSheet from '../sheets/FormSheet';

export default function DeleteAccountSheet() {
    const { session } = useServices();
    return (
        <FormSheet
            danger
            title="Delete your account?"
            initial={{ password: '' }}
            validate={({ password }) => ({ password: !password && 'Enter your password' })}
            submitLabel="Delete everything"
            onSubmit={({ password }) => session.deleteAccount(password)}
        >
            {({ field, busy }) => (
                <>
                    <Text tone="soft">
                        Every course, student, record and file is removed from the server and from this
                        device. This can’t be undone, so export your data first if you need it.
                    </Text>
                    <TextField
                        label="Password"
                        secureTextEntry
                        autoCapitalize="none"
                        autoComplete="current-password"
                        hint={busy && 'Deleting. With years of records this takes a few minutes.'}
                        {...field('password')}
                    />
                </>
            )}
        </FormSheet>
    );
}
