export const wallet = {
  errors: {},
};
