import { printAsync } from "expo-print";

/** In points. iOS takes its margins from here, and Android from the page's own style. */
const MARGIN = 45;

/** Opens the print dialog on a page of HTML. It can also save a PDF. */
export async function printPage(html: string): Promise<void> {
  try {
    await printAsync({
      html,
      margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
    });
  } catch (error) {
    // iOS reports closing the dialog as an error.
    if ((error as { code?: string }).code !== "ERR_PRINT_INCOMPLETE")
      throw error;
  }
}
