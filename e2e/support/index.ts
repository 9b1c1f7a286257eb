export { expect } from '@playwright/test';

export * from './accessibility';
export * from './app';
export * from './fixtures';
