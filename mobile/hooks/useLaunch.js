import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { FONT_FILES } from '../constants/fonts';
import { watchDevice } from '../lib/network';
import { restoreStores } from '../stores/savedStore';

SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and the saved state are in, then returns true. */
export default function useLaunch() {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [restored, setRestored] = useState(false);
  const ready = restored && (fontsLoaded || fontError !== null);

  useEffect(() => {
    watchDevice();
    restoreStores().then(() => setRestored(true));
  }, []);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return ready;
}
