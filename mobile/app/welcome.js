import { Redirect, useRouter } from 'expo-router';
import Welcome from '../components/quiz/Welcome';
import { goToQuizStep, leaveQuiz, useProfileStore } from '../stores/profile';

export default function WelcomeScreen() {
  const router = useRouter();
  const { welcomed, quizStep } = useProfileStore();
  if (welcomed) return <Redirect href="/" />;
  if (quizStep !== null) return <Redirect href="/quiz" />;
  return (
    <Welcome
      onStart={() => goToQuizStep(0)}
      onSkip={leaveQuiz}
      onSignIn={() => router.push('/sign-in')}
    />
  );
}
