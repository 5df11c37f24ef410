import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '../../components/common/TabBar';
import { useRestoredRoute } from '../../hooks/useRestoredRoute';
import { useServices } from '../../hooks/useRuntime';
import { reportError } from '../../services/reportError';

export default function TabsLayout() {
  const { flags } = useServices();
  useRestoredRoute();

  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenListeners={({ route }) => ({
        focus: () => void flags.setFlag('lastOpenedTab', route.name).catch(reportError),
      })}
    />
  );
}
