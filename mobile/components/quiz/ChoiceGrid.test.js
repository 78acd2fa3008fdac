import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import ChoiceGrid from './ChoiceGrid';

const CHOICES = [{ label: '€100–€200', hint: 'Comfortable', selected: false, onPress() {} }];

test.each([
  { fontScale: 1, expectedBasis: '40%' },
  { fontScale: 2, expectedBasis: '100%' },
])('at font scale $fontScale, a tile has flexBasis $expectedBasis', (testCase) => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: testCase.fontScale } });
  render(<ChoiceGrid label="Budget" role="radio" choices={CHOICES} />);
  expect(screen.getByRole('radio')).toHaveStyle({ flexBasis: testCase.expectedBasis });
});
