// Plants markers by walking the record schemas, so a field that is added later
// is covered too.
import * as z from "zod";
import { LIST_SCHEMAS } from "../src/domain/data/data";
import { settingsSchema } from "../src/domain/settings/schema";

const WORD = "zqmark";
const TIME = "21:47";
export const MARKERS = /zqmark|(?<![\d:T])21:47|9:47.PM/i;

const isFreeText = ({ type, pattern, enum: choices, const: only, maxLength }) =>
  type === "string" &&
  !(pattern || choices || only) &&
  (maxLength ?? Infinity) > WORD.length;

/**
 * Every text gets the word, and one that is missing is made. With `fill`, so are
 * missing times, and the objects that hold texts beside ids and numbers.
 */
function plant(schema, value, fill, isNeeded = false) {
  if (schema.anyOf) {
    const options = schema.anyOf.map(each =>
      plant(each, value, fill, isNeeded),
    );
    const fits = option => z.fromJSONSchema(schema).safeParse(option).success;
    return (
      options.find(
        option => fits(option) && MARKERS.test(JSON.stringify(option)),
      ) ?? value
    );
  }
  if (isFreeText(schema)) {
    const room = (schema.maxLength ?? Infinity) - WORD.length - 1;
    return `${(value ?? "").slice(0, room)} ${WORD}`.trim();
  }
  if (schema.properties) {
    if (!value && !fill && schema.required) return undefined;
    const fields = Object.entries(schema.properties).map(([name, field]) => [
      name,
      plant(field, value?.[name], fill, schema.required?.includes(name)),
    ]);
    return Object.fromEntries(fields.filter(([, each]) => each !== undefined));
  }
  if (schema.type === "array") {
    const length =
      value?.length || schema.prefixItems?.length || schema.minItems || 1;
    const items = Array.from({ length }, (_, at) =>
      plant(schema.prefixItems?.[at] ?? schema.items, value?.[at], fill, true),
    );
    return items.includes(undefined) ? value : items;
  }
  if (value !== undefined || !fill) return value;
  if (schema.pattern && new RegExp(schema.pattern).test(TIME)) return TIME;
  if (!isNeeded) return undefined;
  return schema.format === "uuid" ? fill.placeId : schema.minimum;
}

/** The data with a marker in every text, and in every time of each list's last record. */
export function planted(data) {
  const lists = Object.entries(LIST_SCHEMAS).map(([name, recordSchema]) => {
    const schema = z.toJSONSchema(recordSchema);
    const records = data[name] ?? [];
    const fill = { placeId: records.at(-2)?.placeId };
    return [
      name,
      records.map(record =>
        plant(schema, record, record === records.at(-1) && fill),
      ),
    ];
  });
  return {
    ...Object.fromEntries(lists),
    settings: {
      ...plant(z.toJSONSchema(settingsSchema), data.settings),
      // The one text that a report is meant to carry.
      userId: data.settings.userId,
    },
  };
}
