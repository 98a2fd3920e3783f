import { runExpo } from './expo';

runExpo('export', '--platform', 'web', '--output-dir', 'dist');
