import { emailOnlySchema, signInSchema, signUpSchema } from '@roomwren/rules/signIn';
import { sendCode, signInWithPassword, signUp } from '../../lib/auth';

async function mailCode(type, { email }) {
  const challenge = { type, email };
  await sendCode(challenge);
  return { challenge };
}

/** The ways in. Each `run` ends with a signed-in `user`, or with a `challenge` to answer by code. */
export const METHODS = {
  password: {
    title: 'Sign in',
    action: 'Sign in',
    schema: signInSchema,
    run: (login) =>
      signInWithPassword(login).then(
        (user) => ({ user }),
        (error) =>
          error.code === 'email_not_confirmed' ? mailCode('signup', login) : Promise.reject(error),
      ),
  },
  create: {
    title: 'Create an account',
    action: 'Create account',
    schema: signUpSchema,
    async run(login) {
      const user = await signUp(login);
      return user ? { user } : { challenge: { type: 'signup', email: login.email } };
    },
  },
  code: {
    title: 'Sign in with a code',
    reason: "No password needed. If you're new here, this creates your account.",
    action: 'Send code',
    schema: emailOnlySchema,
    run: (login) => mailCode('email', login),
  },
  reset: {
    title: 'Reset your password',
    reason: "We'll e-mail you a code, and then you can choose a new password.",
    action: 'Send code',
    schema: emailOnlySchema,
    run: (login) => mailCode('recovery', login),
  },
};
