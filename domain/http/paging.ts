import * as v from 'valibot';
import * as field from '../input/field';

export const PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

export interface PageRequest {
  page: number;
  size: number;
}

export interface Page<Item> extends PageRequest {
  items: Item[];
  hasMore: boolean;
}

/** A list's query without its paging. */
export type ListFilters<Query> = Omit<Query, keyof PageRequest>;

/** Spread into a list's query schema. */
export const pageQuery = {
  page: v.optional(field.integer(1, 100_000), 1),
  size: v.optional(field.integer(1, MAX_PAGE_SIZE), PAGE_SIZE),
};

export const searchQuery = {
  ...pageQuery,
  q: v.optional(field.freeText(100), ''),
};

/** The filters that reports share with the lists that they open. Both days count. */
export const periodQuery = {
  from: v.optional(field.day),
  to: v.optional(field.day),
  branchId: v.optional(field.id),
};

type PageSchema<Item extends v.GenericSchema> = v.ObjectSchema<
  {
    items: v.ArraySchema<Item, undefined>;
    page: v.NumberSchema<undefined>;
    size: v.NumberSchema<undefined>;
    hasMore: v.BooleanSchema<undefined>;
  },
  undefined
>;

export function pageOf<Item extends v.GenericSchema>(
  item: Item,
): PageSchema<Item> {
  return v.object({
    items: v.array(item),
    page: v.number(),
    size: v.number(),
    hasMore: v.boolean(),
  });
}
