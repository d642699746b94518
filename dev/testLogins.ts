export const TEST_LOGINS = {
  owner: { email: 'owner@dockmile.test', name: 'Dana Ortiz', description: 'admin who also drives' },
  driver: {
    email: 'driver@dockmile.test',
    name: 'Marcus Reed',
    description: 'driver with a load to accept',
  },
  secondDriver: {
    email: 'driver2@dockmile.test',
    name: 'Elena Petrov',
    description: 'driver on the road',
  },
  thirdDriver: {
    email: 'driver3@dockmile.test',
    name: 'Sam Whitaker',
    description: 'driver waiting at a pickup',
  },
};

export function describeTestLogins(): string {
  return Object.values(TEST_LOGINS)
    .map(({ email, description }) => `${email}: ${description}`)
    .join('\n');
}
