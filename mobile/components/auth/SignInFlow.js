import { useState } from 'react';
import useHardwareBack from '../../hooks/useHardwareBack';
import { adoptAccount } from '../../stores/account';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';
import NewPasswordStep from './NewPasswordStep';

/** Leads a guest through whichever steps their way in needs, then calls `onDone`. */
export default function SignInFlow({ reason, onDone }) {
  const [{ step, challenge }, setProgress] = useState({ step: 'email' });
  const backToEmail = () => setProgress({ step: 'email', challenge });
  useHardwareBack(step === 'code' ? backToEmail : null);

  async function enter(user, { mustChoosePassword = false } = {}) {
    await adoptAccount(user);
    if (mustChoosePassword) setProgress({ step: 'password' });
    else onDone();
  }

  if (step === 'password') return <NewPasswordStep onDone={onDone} />;
  if (step === 'code') {
    return (
      <CodeStep
        challenge={challenge}
        onDone={(user) => enter(user, { mustChoosePassword: challenge.type === 'recovery' })}
        onBack={backToEmail}
      />
    );
  }
  return (
    <EmailStep
      email={challenge?.email ?? ''}
      reason={reason}
      onDone={(outcome) =>
        outcome.user ? enter(outcome.user) : setProgress({ step: 'code', ...outcome })
      }
    />
  );
}
