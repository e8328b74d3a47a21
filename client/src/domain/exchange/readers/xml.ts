import { forEachPiece, type Pace } from "@saved-places/common/pace";
import { Parser } from "htmlparser2";
import { MAX_PLACES } from "@/domain/data/limits";
import { REFUSALS, Refusal } from "@/domain/exchange/refusals";
import type { Reading } from "@/domain/exchange/row";

const MAX_XML_DEPTH = 100;

export interface XmlElement {
  /** Without its prefix, since apps use several namespaces for one format. */
  name: string;
  attributes: Record<string, string>;
  /** All the text inside it, if `keepsText` named it. */
  text: string;
}

interface XmlVisitor {
  keepsText: ReadonlySet<string>;
  /** The rows so far, so that reading stops at the limit. */
  reading: Reading;
  onOpen(element: XmlElement, parent?: XmlElement): void;
  onClose(element: XmlElement, parent?: XmlElement): void;
}

/** Streams through a document without building it, so that a long track takes no memory. */
export async function walkXml(text: string, pace: Pace, visitor: XmlVisitor) {
  const open: XmlElement[] = [];
  let collecting: XmlElement | undefined;
  let isAtEnd = false;
  const parser = new Parser(
    {
      onprocessinginstruction(_, declaration) {
        if (declaration.includes("!ENTITY"))
          throw new Refusal(REFUSALS.entities);
      },
      onopentag(tag, attributes) {
        const name = tag.slice(tag.indexOf(":") + 1);
        const element = { name, attributes, text: "" };
        if (open.push(element) > MAX_XML_DEPTH)
          throw new Refusal(REFUSALS.tooDeep);
        // Some apps write a description's HTML as XML.
        if (collecting) collecting.text += `<${name}>`;
        else {
          if (visitor.keepsText.has(name)) collecting = element;
          visitor.onOpen(element, open[open.length - 2]);
        }
      },
      ontext(piece) {
        if (collecting) collecting.text += piece;
      },
      onclosetag() {
        if (isAtEnd) throw new Refusal(REFUSALS.damaged);
        const element = open.pop();
        if (element === collecting) collecting = undefined;
        if (element && !collecting)
          visitor.onClose(element, open[open.length - 1]);
        if (visitor.reading.rows.length > MAX_PLACES)
          throw new Refusal(REFUSALS.tooMany);
      },
    },
    { xmlMode: true },
  );
  await forEachPiece(text, pace, piece => parser.write(piece));
  // Whatever the parser closes from here on, the file left open.
  isAtEnd = true;
  parser.end();
}
