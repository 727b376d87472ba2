import { defineConfig } from '@playwright/test';
import testConfig from '../../playwright.config';

export default defineConfig({ ...testConfig, testDir: '.', testMatch: '*.scenes.ts', timeout: 300_000 });
