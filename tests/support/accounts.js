import { newLogin } from '../../dev/logins.js';
import { newClient, sql } from './stack.js';

/** Signs a new traveller up. `client` is signed in, and `userId` is their row in `users`. */
export async function newAccount() {
  const login = newLogin();
  const client = newClient();
  const { data, error } = await client.auth.signUp(login);
  if (error) throw error;
  const [user] = await sql('select id from users where auth_uid = $1', [data.user.id]);
  return { ...login, client, userId: user.id };
}
