import { isoInstantSchema } from "@tiba/core";
import { z } from "zod";
import { wireMessageSchema } from "../upstreamHttp";

const textSchema = z.string().trim();
const codeSchema = z.union([textSchema, z.number().transform(String)]);

const ZONELESS_TIME_PATTERN = /^(\d{4}-\d{2}-\d{2})(?:[ T]([\d:.]+))?$/;

/** Reads "2027-01-06 13:13:00.03" or "06-01-2027 13:13:00" as WIB and returns a UTC instant. */
const timeSchema = textSchema
  .overwrite((text) =>
    text
      .replace(/^(\d{2})-(\d{2})-(\d{4})/, "$3-$2-$1")
      .replace(
        ZONELESS_TIME_PATTERN,
        (_match, date: string, time = "00:00:00") => `${date}T${time}+07:00`,
      ),
  )
  .pipe(isoInstantSchema)
  .transform((instant) => new Date(instant).toISOString());

/** A message is a string or an object of strings. */
const messageSchema = z.union([
  textSchema,
  z
    .record(z.string(), codeSchema.nullable())
    .transform((fields) => Object.values(fields).join(" ").trim()),
]);

export const wireFailureSchema = wireMessageSchema.extend({
  status: z.string().regex(/^(failed|error)$/i),
});

export const wireLoginSchema = z.object({
  item: z.object({
    access_token: z.string().min(1),
    expires_in: z.coerce.number().positive().max(1e8),
  }),
});

/** Omits every other field of the user, `pin` included. */
export const wireUserSchema = z.object({
  item: z.object({ idUser: codeSchema, nama: textSchema, identitas: textSchema.min(1) }),
});

const rowShape = {
  nomorAju: textSchema,
  waktuStatus: timeSchema.nullish(),
  keterangan: textSchema.nullish(),
  kodeDokumen: codeSchema.nullish(),
};

export const wireStatusListSchema = z
  .object({
    status: textSchema.optional(),
    message: textSchema.nullish(),
    dataStatus: z
      .array(
        z.object({
          ...rowShape,

          kodeProses: codeSchema.nullish(),
          kodeStatus: codeSchema.nullish(),
        }),
      )
      .nullish(),
    dataRespon: z
      .array(
        z.object({
          ...rowShape,
          waktuRespon: timeSchema.nullish(),
          nomorRespon: textSchema.nullish(),
          pesan: z.array(messageSchema).nullish(),
        }),
      )
      .nullish(),
  })
  .refine((body) => body.status === "Failed" || body.dataStatus || body.dataRespon);

export const wireManifestHistorySchema = z.object({
  data: z.array(z.object({ waktu_rekam: timeSchema, status: textSchema })).nullable(),
});

const wireExciseRowSchema = z.object({
  nomorAju: textSchema,
  tanggalAju: timeSchema,
  status: textSchema.nullish(),
});

export const wireExcisePageSchema = z.object({
  message: textSchema.nullish(),
  data: z
    .object({ totalPages: z.int().nonnegative(), listData: z.array(wireExciseRowSchema) })
    .nullable(),
});

export type WireUser = z.infer<typeof wireUserSchema>["item"];
export type WireStatusList = z.infer<typeof wireStatusListSchema>;
export type WireManifestHistory = z.infer<typeof wireManifestHistorySchema>;
export type WireExciseRow = z.infer<typeof wireExciseRowSchema>;
