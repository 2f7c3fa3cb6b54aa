export { expect } from '@playwright/test';
export { captureSharedFile, pickFile, setClipboard } from './files';
export { pinchElement } from './gestures';
export { test } from './test';
