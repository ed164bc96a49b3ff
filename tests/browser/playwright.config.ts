import { defineConfig } from '@playwright/test';
import { playwrightOptions } from '../support/browser/playwrightOptions';

export default defineConfig(playwrightOptions);
