import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { NumberText } from '../NumberText';

it('sets no line height on a figure that may shrink', () => {
  render(<NumberText adjustsFontSizeToFit value="1,888" size={16} />);

  expect(StyleSheet.flatten(screen.getByText('1,888').props.style)).not.toHaveProperty('lineHeight');
});
