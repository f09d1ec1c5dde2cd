export { expect } from '@playwright/test';

export { expectAccessible } from './accessibility';
export { toAppLink } from './addresses';
export { captureScreen, setFontScale } from './captureScreen';
export { dropResponses, failRequests, goOffline, goOnline, holdRequests } from './network';
export { openApp, signInAs } from './session';
export { test } from './test';
