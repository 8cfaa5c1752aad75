export const TEST_LOGIN = { email: 'teacher@example.com', password: 'bellbook-dev' };
