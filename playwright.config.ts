import { defineConfig } from '@playwright/test';
import { previewConfig } from './tests/e2e/support/previewConfig';

export default defineConfig({
  ...previewConfig,
  testDir: 'tests/e2e',
  fullyParallel: true,
});
