export { expect } from '@playwright/test';
export { captureSharedFile, pickFile, setClipboard } from './files';
export { doubleTapElement, pinchElement } from './gestures';
export { test } from './test';
export { measureTextContrasts, type TextContrast } from './contrast';
export { measureDrawingContrasts } from './drawingContrast';
