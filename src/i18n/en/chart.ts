export const chart = {
  errors: {},
};
