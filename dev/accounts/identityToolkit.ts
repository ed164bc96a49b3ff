import {
  DEV_API_KEY,
  DEV_PROJECT_ID,
  getLoopbackUrl,
} from '../environment/ports';
import { getPorts } from '../environment/processEnvironment';

async function callAccountsApi(
  method: string,
  request: object,
): Promise<unknown> {
  const origin = getLoopbackUrl(getPorts().auth);
  const response = await fetch(
    `${origin}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=${DEV_API_KEY}`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(request),
    },
  );
  if (!response.ok) {
    throw new Error(`${method} failed: body=${await response.text()}`);
  }
  return response.json();
}

async function requestIdToken(
  method: string,
  credentials: object,
): Promise<string> {
  const reply = await callAccountsApi(method, {
    ...credentials,
    returnSecureToken: true,
  });
  return (reply as { idToken: string }).idToken;
}

/** Returns an ID token that has no MFA session. */
export function signInWithPassword(email: string, password: string) {
  return requestIdToken('signInWithPassword', { email, password });
}

export function signInWithCustomToken(token: string) {
  return requestIdToken('signInWithCustomToken', { token });
}

/** The Auth emulator lists the links of reset e-mail instead of sending it. */
export async function listPasswordResetLinks() {
  const origin = getLoopbackUrl(getPorts().auth);
  const response = await fetch(
    `${origin}/emulator/v1/projects/${DEV_PROJECT_ID}/oobCodes`,
  );
  const { oobCodes } = (await response.json()) as {
    oobCodes: { email: string; oobLink: string }[];
  };
  return oobCodes;
}

/** Does what the page behind the link of a reset e-mail does. */
export async function confirmPasswordReset(
  resetLink: string,
  newPassword: string,
): Promise<void> {
  const oobCode = new URL(resetLink).searchParams.get('oobCode');
  await callAccountsApi('resetPassword', { oobCode, newPassword });
}
