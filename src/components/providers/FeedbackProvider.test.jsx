import { act, renderHook, screen } from '@testing-library/react-native';
import { useFeedback } from '../../hooks/useFeedback.js';
import { FeedbackProvider } from './FeedbackProvider.jsx';
import { ThemeProvider } from './ThemeProvider.jsx';

const Providers = ({ children }) => (
  <ThemeProvider>
    <FeedbackProvider>{children}</FeedbackProvider>
  </ThemeProvider>
);

let feedback;

beforeEach(async () => {
  jest.useFakeTimers();
  feedback = renderHook(useFeedback, { wrapper: Providers }).result.current;
  await act(async () => feedback.showToast('Imported.'));
});

afterEach(() => jest.useRealTimers());

test('a toast outlasts a slow navigation that the same action caused', () => {
  act(() => jest.advanceTimersByTime(3000));
  act(() => feedback.dismissStaleToast());
  expect(screen.getByText('Imported.')).toBeOnTheScreen();
});

test('a toast is dismissed by a navigation that follows a new touch', () => {
  screen.getByTestId('touch-observer').props.onStartShouldSetResponderCapture();
  act(() => feedback.dismissStaleToast());
  expect(screen.queryByText('Imported.')).toBeNull();
});
