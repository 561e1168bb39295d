/** Returns the text of each page of the last job sent to the fake printer, on one line. */
export function readPrintedPages(context) {
  const [{ html }] = context.pdfPrinter.printPdf.mock.lastCall;
  return html.match(/<section class="page">[^]*?<\/section>/g).map((pageHtml) =>
    pageHtml
      .replace(/<[^>]*>/g, ' ')
      .replace(/&#(\d+);/g, (_entity, code) => String.fromCharCode(code))
      .replace(/\s+/g, ' '),
  );
}
