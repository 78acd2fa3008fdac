import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useReducedMotion } from 'react-native-reanimated';
import AppFrame from '../components/shell/AppFrame';
import { guardScreen } from '../components/shell/CrashBoundary';
import { COLORS } from '../constants/theme';
import useLaunch from '../hooks/useLaunch';
import { queryClient } from '../lib/queries';
import Lifecycle from '../providers/Lifecycle';

export default function RootLayout() {
  const ready = useLaunch();
  const reducedMotion = useReducedMotion();
  if (!ready) return null;

  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style="light" />
      <Lifecycle />
      <AppFrame>
        <Stack
          screenLayout={guardScreen}
          screenOptions={{
            title: 'Roomwren',
            headerShown: false,
            animation: reducedMotion ? 'fade' : 'slide_from_right',
            contentStyle: { backgroundColor: COLORS.screen },
          }}
        >
          <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
          <Stack.Screen name="welcome" options={{ animation: 'fade' }} />
        </Stack>
      </AppFrame>
    </QueryClientProvider>
  );
}
