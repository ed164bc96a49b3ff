export const kyc = {
  errors: {},
};
