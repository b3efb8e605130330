import { z } from 'zod';
import type { Reading } from '../../model/reading';
import { PAYMENT_METHODS } from '../../model/receipt';
import type { PageText } from '../../model/recognized-text';

const pointSchema = z.object({ x: z.number(), y: z.number() });
const sizeShape = { width: z.number(), height: z.number() };
const frameSchema = z.object({ left: z.number(), top: z.number(), ...sizeShape });

// These objects are loose so that a property that the parser gains is kept through a backup.
export const pageTextSchema: z.ZodType<PageText> = z.looseObject({
  ...sizeShape,
  lines: z.array(
    z.looseObject({
      text: z.string(),
      frame: frameSchema.optional(),
      cornerPoints: z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]).optional(),
    }),
  ),
});

function createFieldSchema<Value>(valueSchema: z.ZodType<Value>) {
  const candidateShape = {
    value: valueSchema,
    source: z.looseObject({ pageIndex: z.int(), text: z.string(), frame: frameSchema.nullable() }),
  };
  return z
    .looseObject({
      ...candidateShape,
      confidence: z.number(),
      isDoubtful: z.boolean(),
      alternatives: z.array(z.looseObject(candidateShape)),
    })
    .nullable();
}

export const readingSchema: z.ZodType<Reading> = z.looseObject({
  store: createFieldSchema(z.string()),
  date: createFieldSchema(z.iso.date()),
  total: createFieldSchema(z.int()),
  tax: createFieldSchema(z.int()),
  currency: createFieldSchema(z.string()),
  paymentMethod: createFieldSchema(z.enum(PAYMENT_METHODS)),
  amountCurrency: z.string(),
  isRefund: z.boolean(),
});
