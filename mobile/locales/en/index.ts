export * from './first-screens';
export * from './later-screens';
