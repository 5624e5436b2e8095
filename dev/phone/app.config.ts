// Lets this file import TypeScript.
import 'tsx/cjs';

export { default } from '@sighting/app/app.config';
