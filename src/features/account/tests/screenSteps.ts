import { act, fireEvent, screen } from '@testing-library/react-native';

import { press } from '../../../../dev/jest/interactions';
import { openTab } from '../../../../dev/jest/testDevice';

export const EMAIL = 'user@example.com';

export async function pressButton(name: string): Promise<void> {
  await press(await screen.findByRole('button', { name }));
}

export async function openSignIn(): Promise<void> {
  await openTab('Profile');
  await pressButton('Sign in');
}

export async function submitEmail(email = EMAIL): Promise<void> {
  await pressButton('Continue with email');
  fireEvent.changeText(screen.getByTestId('email-field'), email);
  await pressButton('Send code');
}

export async function enterCode(code: string): Promise<void> {
  const field = await screen.findByTestId('code-field');
  await act(async () => fireEvent.changeText(field, code));
}

export async function signInByEmail(code: string): Promise<void> {
  await openSignIn();
  await submitEmail();
  await enterCode(code);
  await screen.findByTestId('sign-out-button');
}
