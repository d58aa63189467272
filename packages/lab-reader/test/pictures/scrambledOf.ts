import { PDFDict, PDFDocument, PDFName } from 'pdf-lib';

const GROUPS = ['abcdefghijklmnopqrstuvwxyz', 'ABCDEFGHIJKLMNOPQRSTUVWXYZ', '0123456789'];

/** The hardest kind to notice: words stay words, and numbers become other numbers. */
function swapWithinKind(code: number) {
  const character = String.fromCharCode(code);
  const group = GROUPS.find((members) => members.includes(character));
  return group ? group.charCodeAt((group.indexOf(character) * 7 + 3) % group.length) : code;
}

const hex = (code: number, digits: number) => `<${code.toString(16).padStart(digits, '0')}>`;

/** Looks the same, but every font now claims that its shapes are other characters. */
export async function scrambledOf(pdf: Uint8Array, swap = swapWithinKind): Promise<Uint8Array> {
  const document = await PDFDocument.load(pdf, { updateMetadata: false });
  const pairs = Array.from({ length: 94 }, (_, i) => `${hex(33 + i, 2)} ${hex(swap(33 + i), 4)}`);
  const table = document.context.stream(
    `begincmap 1 begincodespacerange <00> <ff> endcodespacerange
    ${pairs.length} beginbfchar ${pairs.join('\n')} endbfchar endcmap`,
  );
  const reference = document.context.register(table);
  for (const [, object] of document.context.enumerateIndirectObjects()) {
    if (object instanceof PDFDict && object.get(PDFName.Type) === PDFName.Font) {
      object.set(PDFName.of('ToUnicode'), reference);
    }
  }
  return document.save();
}
