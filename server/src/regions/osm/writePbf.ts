import { createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import { deflateSync } from "node:zlib";
import { PbfWriter } from "pbf";
import { ELEMENT_TYPES, type Element } from "./readPbf";

// The field numbers are those of OpenStreetMap's fileformat.proto and
// osmformat.proto.

const UNITS_PER_DEGREE = 1e7;
const MAX_BLOCK_ELEMENTS = 8_000;

type Write = (pbf: PbfWriter) => void;
type IndexOf = (text?: string) => number;

function encode(write: Write) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}
const nest = (pbf: PbfWriter, field: number, write: Write) =>
  pbf.writeMessage(field, () => write(pbf), undefined);

const deltas = (values: number[]) =>
  values.map((value, at) => value - (values[at - 1] ?? 0));

function frame(type: string, write: Write) {
  const block = encode(write);
  const blob = encode(pbf => {
    pbf.writeVarintField(2, block.length);
    pbf.writeBytesField(3, deflateSync(block, { level: 1 }));
  });
  const header = encode(pbf => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

function writeNodes(pbf: PbfWriter, elements: Element[], indexOf: IndexOf) {
  const nodes = elements.filter(element => element.type === "node");
  const units = (axis: "lat" | "lon") =>
    deltas(nodes.map(node => Math.round(node[axis] * UNITS_PER_DEGREE)));
  const tagIndexes: number[] = [];
  for (const { tags } of nodes) {
    for (const key in tags) tagIndexes.push(indexOf(key), indexOf(tags[key]));
    tagIndexes.push(0);
  }
  pbf.writePackedSVarint(1, deltas(nodes.map(node => node.id)));
  pbf.writePackedSVarint(8, units("lat"));
  pbf.writePackedSVarint(9, units("lon"));
  pbf.writePackedVarint(10, tagIndexes);
}

function writeWayOrRelation(
  pbf: PbfWriter,
  element: Element,
  indexOf: IndexOf,
) {
  const { id, tags = {} } = element;
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(2, Object.keys(tags).map(indexOf));
  pbf.writePackedVarint(3, Object.values(tags).map(indexOf));
  if (element.type === "way") pbf.writePackedSVarint(8, deltas(element.refs));
  if (element.type !== "relation") return;
  const { members } = element;
  pbf.writePackedVarint(
    8,
    members.map(({ role }) => indexOf(role)),
  );
  pbf.writePackedSVarint(9, deltas(members.map(({ ref }) => ref)));
  pbf.writePackedVarint(
    10,
    members.map(({ type }) => ELEMENT_TYPES.indexOf(type)),
  );
}

/** The elements are all of one type. */
function dataBlock(elements: Element[]) {
  const texts = new Map<string, number>();
  const indexOf: IndexOf = (text = "") => {
    // Index 0 ends a node's tags, so it stands for no text.
    if (!texts.has(text)) texts.set(text, texts.size + 1);
    return texts.get(text) ?? 0;
  };
  const group = encode(pbf => {
    if (elements[0]?.type === "node")
      return nest(pbf, 2, () => writeNodes(pbf, elements, indexOf));
    for (const element of elements)
      nest(pbf, element.type === "way" ? 3 : 4, () =>
        writeWayOrRelation(pbf, element, indexOf),
      );
  });
  return frame("OSMData", pbf => {
    nest(pbf, 1, () => {
      for (const text of ["", ...texts.keys()]) pbf.writeStringField(1, text);
    });
    pbf.writeBytesField(2, group);
  });
}

type Batches = AsyncIterable<Element[]> | Iterable<Element[]>;

async function* blocksOf(batches: Batches) {
  yield frame("OSMHeader", pbf => {
    pbf.writeStringField(4, "OsmSchema-V0.6");
    pbf.writeStringField(4, "DenseNodes");
  });
  let block: Element[] = [];
  for await (const batch of batches)
    for (const element of batch) {
      const isFull = block.length === MAX_BLOCK_ELEMENTS;
      if (isFull || (block[0] && block[0].type !== element.type)) {
        yield dataBlock(block);
        block = [];
      }
      block.push(element);
    }
  if (block.length > 0) yield dataBlock(block);
}

export const writePbf = (file: string, batches: Batches) =>
  pipeline(blocksOf(batches), createWriteStream(file));
