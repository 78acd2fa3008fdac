import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import QuizScreen from '../../app/quiz';
import { pressBack } from '../../jest/phone';
import { useProfileStore } from '../../stores/profile';

const press = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));
const saved = () => useProfileStore.getState().profile;

function openQuizAt(quizStep) {
  useProfileStore.setState({ ...useProfileStore.getInitialState(), quizStep });
  renderRouter({ index: QuizScreen });
}

test('a budget that cannot be read holds the step and leaves the last good one saved', async () => {
  openQuizAt(1);
  await press('radio', /€100–€200/);
  await act(async () => fireEvent.changeText(screen.getByLabelText('Up to (EUR)'), '50'));
  await press('button', 'Next');

  expect(screen.getByRole('alert')).toHaveTextContent(/must not be below/);
  expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
  expect(saved()).toMatchObject({ budgetMin: 100_00, budgetMax: 200_00 });
});

test('Back goes to the step before, and keeps the answers', async () => {
  openQuizAt(2);
  await press('checkbox', 'Pool');
  await (Platform.OS === 'android' ? pressBack() : press('button', 'Back'));

  expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
  expect(saved().amenities).toEqual(['pool']);
});
