const DENIED = { status: 'denied', granted: false, canAskAgain: true, expires: 'never' };
const SYDNEY_POSITION = { coords: { latitude: -33.8688, longitude: 151.2093 }, timestamp: 0 };

export const Accuracy = { Lowest: 1, Low: 2, Balanced: 3, High: 4, Highest: 5 };
export const PermissionStatus = {
  GRANTED: 'granted',
  UNDETERMINED: 'undetermined',
  DENIED: 'denied',
};
export const getForegroundPermissionsAsync = jest.fn(async () => DENIED);
export const requestForegroundPermissionsAsync = jest.fn(async () => DENIED);
export const getCurrentPositionAsync = jest.fn(async () => SYDNEY_POSITION);
export const getLastKnownPositionAsync = jest.fn(async () => null);
