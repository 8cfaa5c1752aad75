import { useSyncExternalStore } from 'react';
import { Provider, useSelector } from 'react-redux';
import { AccountContext } from '../context/AccountContext';
import { useServices } from '../context/ServicesContext';
import ClosedScreen from '../screens/setup/ClosedScreen';
import SignInScreen from '../screens/setup/SignInScreen';
import RootNavigator from './RootNavigator';

function OpenAccount() {
    const problem = useSelector((state) => state.status.problem);
    return problem ? <ClosedScreen reason={problem} /> : <RootNavigator />;
}

export default function SessionGate() {
    const { session } = useServices();
    const state = useSyncExternalStore(session.subscribe, session.getState);

    if (state.phase === 'starting') return null;
    if (state.phase === 'signedOut') return <SignInScreen endedFor={state.endedFor} />;
    if (state.phase !== 'open') return <ClosedScreen reason={state.problem ?? state.phase} />;
    return (
        <AccountContext value={state}>
            <Provider store={state.account.store}>
                <OpenAccount />
            </Provider>
        </AccountContext>
    );
}
