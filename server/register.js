import { register } from 'node:module';

register('./compileDecorators.js', import.meta.url);
