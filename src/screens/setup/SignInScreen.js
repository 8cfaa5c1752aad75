import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import CenteredPage from '../../components/common/CenteredPage';
import Logo from '../../components/common/Logo';
import Notice from '../../components/common/Notice';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import TextField from '../../components/fields/TextField';
import { useServices } from '../../context/ServicesContext';
import { useForm } from '../../hooks/useForm';
import { credentialProblems, SHORTEST_PASSWORD } from '../../utils/account/credentials';

const MODES = {
    signIn: { submit: 'Sign in', links: { signUp: 'Create an account', reset: 'Forgot your password?' } },
    signUp: { submit: 'Create account', links: { signIn: 'I already have an account' } },
    reset: { submit: 'Send reset link', links: { signIn: 'Back to sign in' } },
};

/** `endedFor` is the email of an account whose sign-in ended by itself. */
export default function SignInScreen({ endedFor }) {
    const { session, backend } = useServices();
    const [mode, setMode] = useState('signIn');
    const [note, setNote] = useState(
        endedFor && 'You were signed out. Sign in again to carry on; your work is still on this device.',
    );
    const password = useRef(null);

    // Fetched while she types. If that fails, submitting tries again and says so.
    useEffect(() => void backend().catch(() => {}), [backend]);

    // Signing in opens Today, not the address where the last account left off.
    useEffect(() => {
        if (Platform.OS === 'web') window.history.replaceState(null, '', '/');
    }, []);

    const form = useForm({
        initial: { displayName: '', email: endedFor ?? '', password: '' },
        validate: (values) => credentialProblems(mode, values),
        async onSubmit(values) {
            if (mode !== 'reset') return session[mode](values);
            await session.resetPassword(values.email);
            return setNote(`If ${values.email.trim()} has an account, a reset link is on its way.`);
        },
    });

    function switchTo(next) {
        setMode(next);
        setNote(undefined);
        form.reset(form.values);
    }

    return (
        <CenteredPage>
            <Logo />
            <Stack gap="xs">
                <Text role="heading" variant="title" center>
                    Bellbook
                </Text>
                <Text tone="soft" center>
                    Your plan book and register, in one hand.
                </Text>
            </Stack>
            <Card>
                <Notice tone="primary" message={note} />
                {mode === 'signUp' && (
                    <TextField
                        label="Your name"
                        autoComplete="name"
                        autoCapitalize="words"
                        {...form.field('displayName')}
                    />
                )}
                <TextField
                    label="Email"
                    inputMode="email"
                    autoComplete="email"
                    autoCapitalize="none"
                    autoCorrect={false}
                    onSubmitEditing={() => (mode === 'reset' ? form.submit() : password.current.focus())}
                    {...form.field('email')}
                />
                {mode !== 'reset' && (
                    <TextField
                        ref={password}
                        label="Password"
                        secureTextEntry
                        autoCapitalize="none"
                        autoComplete={mode === 'signUp' ? 'new-password' : 'current-password'}
                        hint={mode === 'signUp' && `At least ${SHORTEST_PASSWORD} characters`}
                        onSubmitEditing={() => form.submit()}
                        {...form.field('password')}
                    />
                )}
                <Notice message={form.error} />
                <Button label={MODES[mode].submit} busy={form.busy} onPress={form.submit} />
            </Card>
            <Stack gap="none">
                {Object.entries(MODES[mode].links).map(([next, label]) => (
                    <Button key={next} variant="link" label={label} onPress={() => switchTo(next)} />
                ))}
            </Stack>
        </CenteredPage>
    );
}
