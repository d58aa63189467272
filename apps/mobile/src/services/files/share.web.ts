const PRINT_FRAME_ID = 'print-frame';

export async function shareFile({ name, uri }: { name: string; mime: string; uri: string }): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

export async function shareText({
  name,
  mime,
  text,
}: {
  name: string;
  mime: string;
  text: string;
}): Promise<void> {
  const uri = URL.createObjectURL(new Blob([text], { type: mime }));
  await shareFile({ name, mime, uri });
  URL.revokeObjectURL(uri);
}

/** A browser makes a PDF only through its print dialog. */
export async function sharePdf({ name, html }: { name: string; html: string }): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: PRINT_FRAME_ID,
    title: name,
    srcdoc: html,
  });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  Object.assign(frame.style, { position: 'fixed', visibility: 'hidden' });
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frame.contentWindow?.print();
}
