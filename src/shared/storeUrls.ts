/** Where a user changes or cancels a subscription. */
export const SUBSCRIPTION_URLS = {
  APPLE: 'https://apps.apple.com/account/subscriptions',
  GOOGLE: 'https://play.google.com/store/account/subscriptions',
};
