export const ticket = {
  errors: {},
};
