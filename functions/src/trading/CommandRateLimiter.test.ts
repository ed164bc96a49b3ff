import { CommandRateLimiter } from './CommandRateLimiter';

let limiter: CommandRateLimiter;

beforeEach(() => {
  limiter = new CommandRateLimiter();
  limiter.recordCommands('user1', 10, 1000);
  limiter.recordCommands('user1', 1190, 30_000);
});

it('refuses command 1,201 of a minute', () => {
  expect(() => limiter.recordCommands('user1', 1, 60_999)).toThrow(
    'code=order_rate_limit',
  );
});

it('names the time at which the refused call would fit', () => {
  expect(() => limiter.recordCommands('user1', 11, 40_000)).toThrow(
    '"retryAt":90000',
  );
});

it('accepts as many commands as have left the window', () => {
  expect(() => limiter.recordCommands('user1', 10, 61_000)).not.toThrow();
});

it('does not count a refused call', () => {
  expect(() => limiter.recordCommands('user1', 50, 60_000)).toThrow();

  expect(() => limiter.recordCommands('user1', 10, 61_000)).not.toThrow();
});

it('counts each user separately', () => {
  expect(() => limiter.recordCommands('user2', 50, 30_000)).not.toThrow();
});
