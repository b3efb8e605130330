import { render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../../src/app';

/** Renders the whole app and waits for the list. */
export async function renderApp(ports) {
  render(<App ports={ports} />);
  await screen.findByRole('button', { name: 'Menu' });
}

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}
