import { pressButton } from '@lanyard/dev/testing/app/pressButton';
import { renderScreen } from '@lanyard/dev/testing/app/renderScreen';
import { redeemSignInCode, requestMagicLink } from '@lanyard/domain/api/auth';
import { screen, userEvent } from '@testing-library/react-native';
import { SignInFlow } from './SignInFlow';

async function openEmailScreen() {
  const { services } = await renderScreen(SignInFlow, { userId: null });
  services.api.respond(requestMagicLink, () => ({ requestToken: 'request1' }));
  await pressButton('Continue');
  return services;
}

async function requestLink(email: string) {
  await userEvent.paste(screen.getByLabelText('Email address'), email);
  await pressButton('Email me a link');
}

it('sends the cleaned address', async () => {
  const services = await openEmailScreen();

  await requestLink(' Name@Example.COM ');

  await screen.findByText('Check your email');
  expect(services.api.getRequests(requestMagicLink)).toEqual([{ email: 'name@example.com', language: 'en' }]);
});

it('explains an invalid address', async () => {
  await openEmailScreen();

  await requestLink('name');

  expect(await screen.findByText('Enter an email address, like name@example.com')).toBeOnTheScreen();
});

it('says that sign-in failed after a timeout', async () => {
  const services = await openEmailScreen();
  services.api.reject(requestMagicLink, 'timeout');

  await requestLink('name@example.com');

  expect(await screen.findByText("Couldn't sign in, try again")).toBeOnTheScreen();
});

it('returns to the typed address, so that a mistake can be corrected', async () => {
  await openEmailScreen();
  await requestLink('nmae@example.com');

  await pressButton('Use another account');

  expect(await screen.findByLabelText('Email address')).toHaveDisplayValue('nmae@example.com');
});

it('explains a wrong code', async () => {
  const services = await openEmailScreen();
  services.api.reject(redeemSignInCode, 'code-incorrect');
  await requestLink('name@example.com');

  await userEvent.paste(await screen.findByLabelText('Code from the email'), 'abcd efgh');
  await pressButton('Sign in');

  expect(await screen.findByText('That code is not right. Check the newest email.')).toBeOnTheScreen();
});
