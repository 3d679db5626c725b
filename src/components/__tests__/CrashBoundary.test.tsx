import { fireEvent, render, screen } from '@testing-library/react-native';
import AppText from '../AppText';
import CrashBoundary from '../CrashBoundary';

test('a screen that throws is replaced by its cause, and can be tried again', async () => {
  // React reports the error that it caught.
  jest.spyOn(console, 'error').mockImplementation();
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error('No wheels');
    return <AppText>Mended</AppText>;
  }
  render(<Fragile />, { wrapper: CrashBoundary });
  expect(await screen.findByText('Error: No wheels')).toBeOnTheScreen();

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Mended')).toBeOnTheScreen();
});
