import { expect, it } from "vitest";
import { createCategorySearch } from "../searchCategories";
import { calculationContext } from "./calculationFixtures";

it.each([
  ["sneakers", ["footwear"]],
  [" SEPATU ", ["footwear"]],
  ["skincare", ["cosmetics"]],
  ["iPhone", ["general"]],
  ["HP", ["general"]],
  ["jam tangan", ["watches"]],
  ["running shoes", ["footwear"]],
  ["tas kulit", ["bags"]],
  ["submarine", []],
])("finds %j in %j", (query, expectedCategories) => {
  const searchCategories = createCategorySearch(calculationContext.tariffRules);

  expect(searchCategories(query).map((rule) => rule.category)).toEqual(expectedCategories);
});
