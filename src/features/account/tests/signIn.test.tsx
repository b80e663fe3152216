import { act, screen } from '@testing-library/react-native';

import { FAKE_EMAIL_CODE } from '../../../../dev/accountApi.fake';
import { createTestDevice, launchApp, setOnline, type TestDevice } from '../../../../dev/jest/testDevice';
import { EMAIL, enterCode, openSignIn, pressButton, submitEmail } from './screenSteps';

let device: TestDevice;

beforeEach(async () => {
  device = createTestDevice();
  await launchApp(device);
  await openSignIn();
});

describe('the providers step', () => {
  it.each(['Apple', 'Google'])('signs in with %s and returns to Profile', async provider => {
    await pressButton(`Continue with ${provider}`);

    expect(await screen.findByText('tester@example.com')).toBeOnTheScreen();
    expect(screen.queryByTestId('sign-in-screen')).toBeNull();
  });

  it('shows no error when the user cancels', async () => {
    device.appleSignIn.outcome = 'cancelled';

    await pressButton('Continue with Apple');

    expect(await screen.findByRole('button', { name: 'Continue with Apple', busy: false })).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('reports a provider that fails', async () => {
    device.googleSignIn.outcome = 'failed';

    await pressButton('Continue with Google');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t sign you in/);
  });

  it('says when the phone is offline', async () => {
    await act(async () => setOnline(device, false));

    expect(screen.getByRole('alert')).toHaveTextContent(/offline/);
  });
});

describe('the email step', () => {
  it('shows an invalid address with its error', async () => {
    await submitEmail('user');

    expect(await screen.findByRole('alert')).toHaveTextContent(/valid email address/);
    expect(screen.getByTestId('email-field')).toHaveDisplayValue('user');
  });

  it('explains a rate limit', async () => {
    device.api.addRoute('POST', '/auth/email/request', () => ({ status: 429, data: { code: 'rate_limited' } }));

    await submitEmail();

    expect(await screen.findByRole('alert')).toHaveTextContent(/in an hour/);
  });
});

describe('the code step', () => {
  beforeEach(async () => {
    await submitEmail();
    await screen.findByTestId('code-field');
  });

  it('signs in as soon as six Arabic digits are entered', async () => {
    await enterCode('١٢٣٤٥٦');

    expect(await screen.findByTestId('sign-out-button')).toBeOnTheScreen();
  });

  it('clears a wrong code and says so', async () => {
    await enterCode('000000');

    expect(await screen.findByRole('alert')).toHaveTextContent(/wrong or has expired/);
    expect(screen.getByTestId('code-field')).toHaveDisplayValue('');
  });

  it('keeps the code when the server cannot be reached', async () => {
    device.api.isReachable = false;

    await enterCode(FAKE_EMAIL_CODE);

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t reach/);
    expect(screen.getByTestId('code-field')).toHaveDisplayValue(FAKE_EMAIL_CODE);
  });

  it('delays a second code', () => {
    expect(screen.getByRole('button', { name: /Send a new code in/ })).toBeDisabled();
  });

  it('offers a second code after the delay', async () => {
    device.clock.setTime('2100-01-01T00:00:00Z');

    expect(await screen.findByRole('button', { name: /^Send a new code$/ })).toBeEnabled();
  });

  it('offers a new code at once after too many attempts', async () => {
    device.api.addRoute('POST', '/auth/email/verify', () => ({ status: 429, data: { code: 'too_many_attempts' } }));
    await enterCode('000000');
    await screen.findByText(/Too many attempts/);

    await pressButton('Send a new code');

    expect(await screen.findByTestId('verify-code-button')).toBeOnTheScreen();
    expect(device.api.getRequests('/auth/email/request')).toHaveLength(2);
  });

  it('goes back to the typed address', async () => {
    await pressButton('Back');

    expect(screen.getByTestId('email-field')).toHaveDisplayValue(EMAIL);
  });
});
