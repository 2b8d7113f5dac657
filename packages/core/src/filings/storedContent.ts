// Shapes without the field rules, so that a stricter rule never makes a filed record unreadable.
import { z } from "zod";
import type { DeclarationContent, RegistrationContent } from "./submissionSchemas";

const moneyShape = { value: z.number(), currency: z.string() };
const arrivalShape = { passportNo: z.string(), arrivalDate: z.string() };
const deviceShape = {
  ...moneyShape,
  imei1: z.string(),
  imei2: z.string().nullish(),
  brand: z.string(),
  model: z.string(),
};

export const storedRegistrationSchema: z.ZodType<RegistrationContent> = z.object({
  ...deviceShape,
  ...arrivalShape,
});

export const storedDeclarationSchema: z.ZodType<DeclarationContent> = z.object({
  ...arrivalShape,
  fullName: z.string(),
  nationality: z.string(),
  birthDate: z.string(),
  flightNo: z.string(),
  familyCount: z.number(),
  restrictedGoods: z.boolean(),
  cashOverLimit: z.boolean(),
  items: z.array(z.object({ ...moneyShape, description: z.string(), quantity: z.number() })),
  devices: z.array(z.object(deviceShape)),
});
