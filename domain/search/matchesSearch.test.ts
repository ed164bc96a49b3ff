import { matchesSearch } from './matchesSearch';

const bitcoinNames = ['BTC', 'Bitcoin', '비트코인'];

it.each([
  '',
  ' btc ',
  'ＢＴＣ',
  'bit coin',
  '코인',
  'ㅂㅌㅋㅇ',
  '비틐',
  '비트'.normalize('NFD'),
])('finds Bitcoin by %j', query => {
  expect(matchesSearch(query, bitcoinNames)).toBe(true);
});

it.each(['eth', 'ㅇㄷㄹㅇ', '.*'])('does not find Bitcoin by %j', query => {
  expect(matchesSearch(query, bitcoinNames)).toBe(false);
});
