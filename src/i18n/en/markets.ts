export const markets = {
  errors: {},
};
