export const priceAlerts = {
  errors: {},
};
