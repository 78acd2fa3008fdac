import { Tabs } from 'expo-router';
import TabBar from '../../components/shell/TabBar';
import { COLORS } from '../../constants/theme';

export default function TabsLayout() {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: COLORS.screen } }}
    />
  );
}
