import { filingResultSchema, isoInstantSchema, type Filing, type IsoInstant } from "@tiba/core";
import { z } from "zod";
import { createRecordStore, type RecordStore } from "../../services/storage/recordStore";

export type StoredFiling<Form, Content> = Filing<Form, Content> & { updatedAt: IsoInstant };

export interface FilingStoreOptions<Form, Content> {
  name: string;
  formSchema: z.ZodType<Form>;
  contentSchema: z.ZodType<Content>;
}

/** A record's key never changes. Its `id` does, when it is edited after a rejection. */
export function createFilingStore<Form, Content>({
  name,
  formSchema,
  contentSchema,
}: FilingStoreOptions<Form, Content>): RecordStore<StoredFiling<Form, Content>> {
  const sharedShape = { id: z.string(), form: formSchema, updatedAt: isoInstantSchema };
  const schema = z.union([
    z.object({ ...sharedShape, state: z.literal("draft") }),
    z.object({
      ...sharedShape,
      ...filingResultSchema.shape,
      content: contentSchema,
      isConfirmed: z.boolean(),
    }),
  ]);
  return createRecordStore<StoredFiling<Form, Content>>({ name, schema, isEncrypted: true });
}
