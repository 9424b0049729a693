/** Opens the print dialog on a hidden frame. In a browser, expo-print would print the app's own page. */
export async function offerPdf(html: string, name: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, title: name, hidden: true });
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frame.contentWindow?.print();
}
