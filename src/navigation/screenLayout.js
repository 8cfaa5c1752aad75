import { Suspense } from 'react';
import CrashGuard from '../components/common/CrashGuard';
import Progress from '../components/common/Progress';

/** Around every screen: a wait while its files load, and a crash that stays its own. */
export const screenLayout = ({ children, navigation }) => (
    <CrashGuard onLeave={navigation.goBack}>
        <Suspense fallback={<Progress />}>{children}</Suspense>
    </CrashGuard>
);
