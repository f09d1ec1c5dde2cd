export const createURL = jest.fn((path: string) => `lanyard://${path.replace(/^\//, '')}`);
export const getInitialURL = jest.fn(async (): Promise<string | null> => null);
export const addEventListener = jest.fn(() => ({ remove: () => undefined }));
export const openURL = jest.fn(async () => true);
