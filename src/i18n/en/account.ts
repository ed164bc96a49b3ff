export const account = {
  errors: {},
};
