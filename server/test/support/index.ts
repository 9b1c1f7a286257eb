export * from './client';
export * from './company';
export * from './postgres';
export * from './server';
export * from './forms';
export * from './sign-in';
export * from './events';
