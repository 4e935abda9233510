import { registerApp } from './src/app/registerApp';
import { readOptions } from './src/config/readOptions';

registerApp(readOptions());
