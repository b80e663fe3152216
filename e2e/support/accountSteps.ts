import { randomUUID } from 'node:crypto';

import type { AppDriver } from './AppDriver';
import { PORTS } from './environment';
import { expect } from './fixtures';

/** Tests share one database, so each signs in with its own address. */
export function createEmailAddress(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

async function fetchMailedCodes(email: string): Promise<string[]> {
  const response = await fetch(
    `http://127.0.0.1:${PORTS.mailbox}/email?${new URLSearchParams({ 'headers.to': email })}`,
  );
  const messages: { text: string }[] = await response.json();
  return messages.map(message => /\d{6}/.exec(message.text)![0]);
}

/** Runs `requestCode`, and returns the code in the mail that it causes. */
export async function receiveCode(email: string, requestCode: () => Promise<void>): Promise<string> {
  const previousCount = (await fetchMailedCodes(email)).length;
  await requestCode();
  await expect.poll(() => fetchMailedCodes(email)).toHaveLength(previousCount + 1);
  return (await fetchMailedCodes(email))[previousCount];
}

export async function openSignIn(app: AppDriver): Promise<void> {
  await app.openTab('Profile');
  await app.page.getByTestId('sign-in-button').click();
  await app.page.getByTestId('sign-in-screen').waitFor();
}

export async function enterEmail(app: AppDriver, email: string): Promise<void> {
  await openSignIn(app);
  await app.getButton(app.t('account:signIn.continueWith.EMAIL')).click();
  await app.page.getByTestId('email-field').fill(email);
}

export async function requestSignInCode(app: AppDriver, email: string): Promise<string> {
  await enterEmail(app, email);
  return receiveCode(email, () => app.getButton(app.t('account:email.send')).click());
}

export async function signInByEmail(app: AppDriver, email: string): Promise<void> {
  await app.page.getByTestId('code-field').fill(await requestSignInCode(app, email));
  await app.page.getByTestId('sign-out-button').waitFor();
}
