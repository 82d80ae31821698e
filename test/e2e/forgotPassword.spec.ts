import {extractResetCode, startSmsGateway} from '../support/smsGateway';
import {
  button,
  expect,
  field,
  provideServer,
  tab,
  test,
  text,
} from './support/fixtures';

const testWithGateway = test.extend<{
  gateway: Awaited<ReturnType<typeof startSmsGateway>>;
}>({
  gateway: async ({}, provide) => {
    const gateway = await startSmsGateway();
    await provide(gateway);
    gateway.stop();
  },
  server: ({gateway}, provide) =>
    provideServer(provide, {SMS_GATEWAY_URL: gateway.url}),
});

testWithGateway(
  'a user sets a new password with the code from an SMS',
  async ({page, backend, gateway}) => {
    const {loginId} = await backend.createUser('dealer');
    await page.goto('/app/');
    await field(page, 'Login ID').fill(loginId!);
    await button(page, 'Forgot password?').click();
    await button(page, 'Send code').click();
    const message = await gateway.receiveMessage();

    await field(page, 'Code').fill(extractResetCode(message.text));
    await field(page, 'New password').fill('a new password');
    await button(page, 'Save password').click();
    await expect(text(page, 'Password changed')).toBeVisible();

    await field(page, 'Password').fill('a new password');
    await button(page, 'Sign in').click();
    await expect(tab(page, 'Home')).toBeVisible();
  },
);

test('without a code sender, the screen refers the user to their branch', async ({
  page,
}) => {
  await page.goto('/app/forgot-password');
  await expect(
    text(page, 'Contact your branch for a new password'),
  ).toBeVisible();
  await button(page, 'Back to sign in').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});
