export { expect } from '@playwright/test';

export { toAppLink } from './addresses';
export { captureScreen } from './captureScreen';
export { dropResponses, failRequests, goOffline, goOnline, holdRequests } from './network';
export { openApp, signInAs } from './session';
export { test } from './test';
