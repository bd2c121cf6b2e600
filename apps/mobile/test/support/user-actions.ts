import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTimers } from './advance-timers';

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers(0);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await advanceTimers(0);
}
