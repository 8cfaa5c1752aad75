import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';
import { useLayout } from '../hooks/useLayout';
import FirstSyncScreen from '../screens/setup/FirstSyncScreen';
import TodayScreen from '../screens/today/TodayScreen';
import AppTabBar from './AppTabBar';
import LaterScreen from './LaterScreen';
import { TABS } from './routes';
import { tabLayout } from './screenLayout';

const Tabs = createBottomTabNavigator();
const tabBar = (props) => <AppTabBar {...props} />;

const Today = () => (useSelector((state) => state.status.pulledOnce) ? <TodayScreen /> : <FirstSyncScreen />);

export default function AppTabs() {
    const { desk } = useLayout();
    return (
        <Tabs.Navigator
            tabBar={tabBar}
            backBehavior="history"
            screenLayout={tabLayout}
            screenOptions={{ headerShown: false, tabBarPosition: desk ? 'left' : 'bottom' }}
        >
            {Object.keys(TABS).map((name) => (
                <Tabs.Screen key={name} name={name} component={name === 'Today' ? Today : LaterScreen} />
            ))}
        </Tabs.Navigator>
    );
}
