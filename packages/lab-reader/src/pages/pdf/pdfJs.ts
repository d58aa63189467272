// pdf.js's build for Node brings polyfills. Three of them replace built-ins for the whole process, to mend corners that
// it never reaches, and are many times slower. So the built-ins are put back once both of its halves have loaded.
const { push } = Array.prototype;
const { parse, stringify } = JSON;

const pdfJs = await import('pdfjs-dist/legacy/build/pdf.mjs');
const worker = new pdfJs.PDFWorker();
await worker.promise;
worker.destroy();

Object.assign(Array.prototype, { push });
Object.assign(JSON, { parse, stringify });

export const { AnnotationMode, getDocument, OPS, Util, VerbosityLevel } = pdfJs;
