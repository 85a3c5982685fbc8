/** Uses the whole app as a person does. */
/* global beforeAll */
import { fireEvent, screen } from '@testing-library/react-native';
import { SANDBOX_SIGN_IN_CODE } from '@vendor-wallet/contract';
import { Dimensions, Platform } from 'react-native';

export const PATIENCE = { timeout: 60_000 };

beforeAll(() => {
  // A real server answers when it will, so its updates cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
});

export const see = text => screen.findAllByText(text, {}, PATIENCE);

/** Of two controls with one name, the later lies on top. */
export async function tap(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false }, PATIENCE);
  fireEvent.press(controls.at(-1));
}

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), text);

export const emailOf = name => `${name}.${Platform.OS}@example.com`;

export async function signIn(name) {
  await tap('Continue with email');
  await type('Email', emailOf(name));
  await tap('Send code');
  await type('Sign-in code', SANDBOX_SIGN_IN_CODE);
}

export async function signUp(role, name = role) {
  await signIn(name);
  await tap(new RegExp(role), 'radio');
  await type('Your name', `Test ${role}`);
  await tap('Continue');
}

export async function signOut() {
  await tap('Settings', 'tab');
  await tap('Sign out');
  await see('Sign out?');
  await tap('Sign out');
}
