import { useRouter } from 'expo-router';
import { useUser } from '../stores/session';

/** Returns a function that opens a path of the app, by way of Sign-in for a guest. */
export default function useRequireSignIn() {
  const router = useRouter();
  const user = useUser();
  return (next) => router.push(user ? next : { pathname: '/sign-in', params: { next } });
}
