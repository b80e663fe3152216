import { createEmailAddress, enterEmail, openSignIn, requestSignInCode, signInByEmail } from '../support/accountSteps';
import type { AppDriver } from '../support/AppDriver';
import { captureState } from '../support/captureState';

const MAX_ATTEMPT_COUNT = 5;

async function reachCodeStep(app: AppDriver): Promise<{ wrongCode: string }> {
  await app.launch();
  const code = await requestSignInCode(app, createEmailAddress());
  return { wrongCode: code === '481516' ? '481517' : '481516' };
}

async function enterWrongCode(app: AppDriver, wrongCode: string): Promise<void> {
  const response = app.page.waitForResponse('**/auth/email/verify');
  await app.page.getByTestId('code-field').fill(wrongCode);
  await response;
  await app.page.getByRole('alert').waitFor();
}

async function launchSignedIn(app: AppDriver): Promise<void> {
  await app.launch();
  await signInByEmail(app, createEmailAddress());
}

async function openDeletionSheet(app: AppDriver): Promise<void> {
  await launchSignedIn(app);
  await app.page.getByTestId('delete-account-button').click();
  await app.page.getByRole('dialog').waitFor();
}

captureState('sign-in-providers', async app => {
  await app.launch();
  await openSignIn(app);
});

captureState('sign-in-offline', async app => {
  await app.launch();
  await openSignIn(app);
  await app.page.context().setOffline(true);
  await app.getText(app.t('account:signIn.failures.offline')).waitFor();
});

captureState('sign-in-email', async app => {
  await app.launch();
  await enterEmail(app, 'user@example.com');
});

captureState('sign-in-invalid-email', async app => {
  await app.launch();
  await enterEmail(app, 'user@example');
  await app.page.getByTestId('email-field').press('Enter');
  await app.getText(app.t('account:signIn.failures.invalidEmail')).waitFor();
});

captureState('sign-in-code', async app => {
  await reachCodeStep(app);
  await app.page.getByTestId('code-field').fill('481');
});

captureState('sign-in-wrong-code', async app => {
  const { wrongCode } = await reachCodeStep(app);
  await enterWrongCode(app, wrongCode);
});

captureState('sign-in-too-many-attempts', async app => {
  const { wrongCode } = await reachCodeStep(app);
  for (let attempt = 0; attempt <= MAX_ATTEMPT_COUNT; attempt++) {
    await enterWrongCode(app, wrongCode);
  }
  await app.getText(app.t('account:signIn.failures.tooManyAttempts')).waitFor();
});

captureState('profile-signed-in', launchSignedIn);

captureState('profile-delete-confirmation', openDeletionSheet);

captureState('profile-delete-failed', async app => {
  await openDeletionSheet(app);
  await app.page.context().setOffline(true);
  await app.page.getByTestId('confirm-deletion-button').click();
  await app.page.getByRole('alert').waitFor();
});

captureState('profile-deleted', async app => {
  await openDeletionSheet(app);
  await app.page.getByTestId('confirm-deletion-button').click();
  await app.getText(app.t('account:deletion.doneTitle')).waitFor();
});

captureState('watchlist-waiting-to-sync', async app => {
  await launchSignedIn(app);
  await app.page.context().setOffline(true);
  await app.saveSearchResults('marina', 2);
  await app.openTab('Watchlist');
  await app.getText(app.t('watchlist:waitingToSync')).waitFor();
});
