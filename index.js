import App from './App';
import { FIREBASE_SETTINGS } from './src/config/firebase';
import { createServices } from './src/services/createServices';
import { showApp } from './src/services/showApp';
import { withSession } from './src/sync/session';

// Hand in a `mediaStore` here to keep images and exported decks; see docs/deploying.md.
const services = withSession(
    createServices({
        async loadBackend() {
            const { connectFirebase, createBackend } = await import('./src/services/firebase/backend');
            return createBackend(connectFirebase(FIREBASE_SETTINGS));
        },
    }),
);

showApp(() => <App services={services} />);
