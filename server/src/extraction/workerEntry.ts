// Node runs this file without a loader. pdf.js is imported before tsx is registered, because tsx
// would rewrite its 3.5 MB of JavaScript, at a cost of about 2 s and 350 MB in every worker.
import 'pdfjs-dist/legacy/build/pdf.mjs';
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { register } from 'tsx/esm/api';

register();
const { runExtraction } = await import('./worker');

export default runExtraction;
