// `npm start`: from a fresh clone to the running demo.
import { buildAll } from './build-steps.mjs';
import { announce } from './run.mjs';

await buildAll();
announce('Starting the demo');
process.argv.splice(2, 0, 'demo');
await import('../server/dist/cli/main.js');
