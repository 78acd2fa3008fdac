import { useRouter } from 'expo-router';

/** Goes back or, where a link opened this screen with nothing behind it, to `fallback`. */
export default function useGoBack(fallback = '/') {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(fallback));
}
