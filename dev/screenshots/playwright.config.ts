import { defineConfig } from '@playwright/test';
import { previewConfig } from '../../tests/e2e/support/previewConfig';

export default defineConfig({ ...previewConfig, fullyParallel: true });
