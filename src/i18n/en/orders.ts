export const orders = {
  errors: {},
};
