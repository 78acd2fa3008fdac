import { Redirect, Tabs } from 'expo-router';
import { guardScreen } from '../../components/shell/CrashBoundary';
import TabBar from '../../components/shell/TabBar';
import { COLORS } from '../../constants/theme';
import { useProfileStore } from '../../stores/profile';

export default function TabsLayout() {
  const welcomed = useProfileStore((state) => state.welcomed);
  if (!welcomed) return <Redirect href="/welcome" />;
  return (
    <Tabs
      screenLayout={guardScreen}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: COLORS.screen } }}
    />
  );
}
