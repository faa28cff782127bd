// The app's dev entry and the end-to-end tests import this file, so it must have no imports.

export const DEV_ENTITLEMENT_SERVICE_TOKEN = 'sayso-development-entitlement-service-token';

export const TEST_LOGIN = { email: 'test@example.com', password: 'sayso-test-password' };
