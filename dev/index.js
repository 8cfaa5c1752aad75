import '@expo/metro-runtime';
import App from '../App';
import { createServices } from '../src/services/createServices';
import { files } from '../src/services/files';
import { showApp } from '../src/services/showApp';
import { withSession } from '../src/sync/session';
import { createLocalMediaStore } from './localMediaStore';
import WithTestLogin from './WithTestLogin';

const services = withSession(
    createServices({
        loadBackend: async () => (await import('./emulatorBackend')).emulatorBackend(),
        mediaStore: createLocalMediaStore(files),
        assistantNote: process.env.EXPO_PUBLIC_REAL_MODEL
            ? undefined
            : 'It comes from a stand-in, not a model.',
    }),
);

showApp(() => (
    <WithTestLogin session={services.session}>
        <App services={services} />
    </WithTestLogin>
));
