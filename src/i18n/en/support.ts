export const support = {
  errors: {},
};
