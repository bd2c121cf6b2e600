import { screen } from '@testing-library/react-native';
import { Button, useSnackbar } from '../../src/ui';
import { advanceTimers } from '../support/advance-timers';
import { renderWithServices } from '../support/render-with-services';
import { pressButton } from '../support/user-actions';

function SaveButton({ action }) {
  const showSnackbar = useSnackbar();
  return <Button label="Save" onPress={() => showSnackbar('Saved', action)} />;
}

it('hides a message 5 seconds after it was last shown', async () => {
  await renderWithServices(<SaveButton />);
  await pressButton('Save');
  await advanceTimers(4000);
  await pressButton('Save');
  await advanceTimers(4999);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  await advanceTimers(1);
  expect(screen.queryByText('Saved')).toBeNull();
});

it('shows a message with an action longer, and hides it when the action runs', async () => {
  const onPress = jest.fn();
  await renderWithServices(<SaveButton action={{ label: 'Undo', onPress }} />);
  await pressButton('Save');
  await advanceTimers(9000);
  await pressButton('Undo');
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Saved')).toBeNull();
});
