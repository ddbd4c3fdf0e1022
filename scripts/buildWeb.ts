import {exportWeb} from '@scripts/lib/expo';

exportWeb('dist');
console.log('Built dist/');
