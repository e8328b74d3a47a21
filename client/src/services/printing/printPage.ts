import { runMonitor } from "@/services/diagnostics";

/** Kept until the next is printed, since some browsers return from `print` at once. */
let frame: HTMLIFrameElement | undefined;

/** Opens the print dialog on a page of HTML. expo-print would print the app's own page. */
export async function printPage(html: string): Promise<void> {
  frame?.remove();
  const page = document.createElement("iframe");
  frame = page;
  page.title = "Printed plan";
  page.style.cssText =
    "position:fixed;width:0;height:0;border:0;visibility:hidden";
  page.srcdoc = html;
  await new Promise(loaded => {
    page.onload = loaded;
    document.body.append(page);
  });
  page.contentWindow?.print();
  runMonitor.excuseHoldUp();
}
