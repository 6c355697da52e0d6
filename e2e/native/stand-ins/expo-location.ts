export const Accuracy = { Lowest: 1, Low: 2, Balanced: 3, High: 4, Highest: 5, BestForNavigation: 6 };

export const requestForegroundPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const getCurrentPositionAsync = jest.fn(async (_options) => ({
  coords: { latitude: 48.86123, longitude: 2.33587 },
}));
