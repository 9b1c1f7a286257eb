export { expect } from '@playwright/test';

export * from './accessibility';
export * from './app';
export * from './clock';
export * from './fixtures';
export * from './leave';
export * from './approvals';
