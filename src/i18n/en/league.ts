export const league = {
  errors: {},
};
