import { useState } from 'react';
import { QUESTIONS } from '../components/quiz/questions';
import QuizStep from '../components/quiz/QuizStep';
import useGoBack from '../hooks/useGoBack';
import useHardwareBack from '../hooks/useHardwareBack';
import { announce } from '../stores/messages';
import { goToQuizStep, leaveQuiz, useProfileStore } from '../stores/profile';

export default function QuizScreen() {
  const [step, setStep] = useState(useProfileStore((state) => state.quizStep) ?? 0);
  const goBack = useGoBack();

  function show(next) {
    setStep(next);
    goToQuizStep(next);
    announce(QUESTIONS[next].question.join(''));
  }
  function back() {
    if (step > 0) return show(step - 1);
    goToQuizStep(null);
    return goBack();
  }
  function leave() {
    leaveQuiz();
    goBack();
  }
  useHardwareBack(back);

  const isLast = step === QUESTIONS.length - 1;
  // Each step has a form of its own, so that a half-typed budget holds up only its own step.
  return (
    <QuizStep
      key={step}
      step={step}
      onBack={back}
      onNext={isLast ? leave : () => show(step + 1)}
      onSkip={leave}
    />
  );
}
