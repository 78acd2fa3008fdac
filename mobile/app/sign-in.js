import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import SignInFlow from '../components/auth/SignInFlow';
import useGoBack from '../hooks/useGoBack';
import { useUser } from '../stores/session';

// Anyone can write a link, so `next` may only be a path within the app.
const APP_PATH = /^\/[a-z]/;

const TO_BOOK = 'An account keeps this booking safe and lets you cancel it. Your room is next.';
const TO_KEEP = 'Keep your trips and preferences on every device you use.';

export default function SignInScreen() {
  const router = useRouter();
  const goBack = useGoBack('/profile');
  const params = useLocalSearchParams();
  const next = APP_PATH.test(params.next) ? String(params.next) : null;
  const [cameSignedIn] = useState(useUser() !== null);

  if (cameSignedIn) return <Redirect href={next ?? '/profile'} />;
  return (
    <SignInFlow
      reason={next === '/booking' ? TO_BOOK : TO_KEEP}
      onDone={next ? () => router.replace(next) : goBack}
    />
  );
}
