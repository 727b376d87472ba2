jest.mock('expo-crypto', () => ({ getRandomValues: jest.requireActual('node:crypto').getRandomValues }));
