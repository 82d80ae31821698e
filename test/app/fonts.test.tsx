import {expect, test} from '@jest/globals';
import {render, screen} from '@testing-library/react-native';
import {AppText} from '../../src/shared/components/ui/AppText';
import {InputBox} from '../../src/shared/components/ui/InputBox';

test('on a phone, a Gujarati run inside Latin text gets the Gujarati font', () => {
  render(<AppText bold>Sold by અંબિકા મશીનરી</AppText>);
  expect(screen.getByText('અંબિકા મશીનરી')).toHaveStyle({
    fontFamily: 'NotoSansGujarati-Bold',
  });
});

test.each([
  ['Ambika', 'NotoSans-Regular'],
  ['M/s અંબિકા', 'NotoSansGujarati-Regular'],
  ['अंबिका', 'NotoSansDevanagari-Regular'],
])('on a phone, an input with the value "%s" gets %s', (value, fontFamily) => {
  render(<InputBox value={value} placeholder="Name" />);
  expect(screen.getByDisplayValue(value)).toHaveStyle({fontFamily});
});
