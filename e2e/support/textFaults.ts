/**
 * Runs in the page, and lists the text of the top layer that is cut off, broken
 * inside a word, off the screen or over other text. A text that holds `long`
 * is the user's own, and may end in an ellipsis.
 */
export function textFaults(long: string) {
  const layer =
    [...document.querySelectorAll("[role=dialog]")].at(-1) ?? document.body;
  const faults = new Set<string>();
  const drawn = [];
  const ancestors = node =>
    node ? [node, ...ancestors(node.parentElement)] : [];
  const isUncovered = (block, { x, y, width, height }) => {
    const stack = document.elementsFromPoint(x + width / 2, y + height / 2);
    const depth = stack.indexOf(block);
    const isClear = node =>
      getComputedStyle(node).backgroundColor === "rgba(0, 0, 0, 0)";
    return depth >= 0 && stack.slice(0, depth).every(isClear);
  };

  for (const block of layer.querySelectorAll("div[dir=auto], h1[dir=auto]")) {
    const text = block.textContent;
    const frame = block.getBoundingClientRect();
    if (!frame.height || block.closest("[inert], .maplibregl-map")) continue;
    const report = fault => faults.add(`${fault}: ${text.slice(0, 60)}`);
    const isLong = text.includes(long);
    const isCut =
      block.scrollWidth > block.clientWidth + 1 ||
      block.scrollHeight > block.clientHeight + 6;
    if (isCut && !isLong) report("cut off");

    const scrollsSideways = ancestors(block).some(
      node => getComputedStyle(node).overflowX === "auto",
    );
    const control = block.closest("button")?.getBoundingClientRect();
    if (!scrollsSideways && (frame.left < 0 || frame.right > innerWidth + 1))
      report("off the screen");
    if (control && frame.right > control.right + 1) report("out of its button");

    const walker = document.createTreeWalker(block, NodeFilter.SHOW_TEXT);
    while (!isLong && walker.nextNode())
      for (const word of walker.currentNode.data.matchAll(
        /(?<!\w)\p{sc=Latin}+(?!\w)/gu,
      )) {
        const range = new Range();
        range.setStart(walker.currentNode, word.index);
        range.setEnd(walker.currentNode, word.index + word[0].length);
        const boxes = [...range.getClientRects()];
        if (new Set(boxes.map(box => box.top)).size > 1)
          report(`"${word[0]}" is broken`);
        if (boxes[0] && isUncovered(block, boxes[0]))
          drawn.push({ block, box: boxes[0], report });
      }
  }

  const ruler = document.createElement("canvas").getContext("2d");
  for (const input of layer.querySelectorAll("input, textarea[rows='1']")) {
    const { font, paddingLeft } = getComputedStyle(input);
    ruler.font = font;
    const room = input.clientWidth - 2 * Number.parseFloat(paddingLeft);
    if (
      room > 0 &&
      !input.closest("[inert]") &&
      ruler.measureText(input.placeholder).width > room
    )
      faults.add(`placeholder cut off: ${input.placeholder}`);
  }

  for (const a of drawn)
    for (const b of drawn)
      if (
        a.block !== b.block &&
        Math.min(a.box.right, b.box.right) - Math.max(a.box.x, b.box.x) > 1 &&
        Math.min(a.box.bottom, b.box.bottom) - Math.max(a.box.y, b.box.y) > 4
      )
        a.report("overlaps other text");
  return [...faults];
}
