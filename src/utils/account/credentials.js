import { problemsOf } from '../records/fields';

export const SHORTEST_PASSWORD = 8;

/** `mode` is signIn, signUp or reset. */
export function credentialProblems(mode, { displayName, email, password }) {
    const problems = mode === 'signUp' ? problemsOf('profile', { displayName }) : {};
    if (!/^[^\s@]+@[^\s@]+$/.test(email.trim())) problems.email = 'Enter your email address';
    if (mode === 'signIn' && !password) problems.password = 'Enter your password';
    if (mode === 'signUp' && password.length < SHORTEST_PASSWORD)
        problems.password = `Use at least ${SHORTEST_PASSWORD} characters`;
    return problems;
}
