import { fireEvent, screen } from '@testing-library/react-native';

/** Waits until the control is there and enabled. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function shows(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
