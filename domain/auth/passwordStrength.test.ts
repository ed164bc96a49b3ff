import { ratePassword } from './passwordStrength';

it.each([
  ['Zx7!kq2#m', 'weak'],
  ['abababababababab', 'weak'],
  ['01098273645', 'weak'],
  ['1q2w3e4r!@#A', 'weak'],
  ['riverboat7', 'fair'],
  ['Riverboat-72', 'strong'],
  ['slow ferry at dawn', 'strong'],
])('rates %j as %s', (password, expectedStrength) => {
  expect(ratePassword(password)).toBe(expectedStrength);
});
