import * as v from 'valibot';
import {ROLES} from '../../access/roles';
import {IdParams, type Endpoints} from '../../http/endpoint';
import {pageOf, searchQuery} from '../../http/paging';
import * as field from '../../input/field';

export const NEWS_TYPES = ['announcement', 'scheme', 'bulletin'] as const;
export type NewsType = (typeof NEWS_TYPES)[number];

const NEWS_STATUSES = ['published', 'scheduled', 'withdrawn'] as const;
export type NewsStatus = (typeof NEWS_STATUSES)[number];

/** How many posts Home shows. */
export const NEWS_FEED_SIZE = 20;

const NewsText = v.object({
  en: v.string(),
  hi: v.optional(v.string()),
  gu: v.optional(v.string()),
});
export type NewsText = v.InferOutput<typeof NewsText>;

export const NewsPost = v.object({
  id: v.string(),
  type: v.picklist(NEWS_TYPES),
  title: NewsText,
  body: NewsText,
  pinned: v.boolean(),
  roles: v.array(v.picklist(ROLES)),
  publishedAt: v.string(),
  withdrawn: v.boolean(),
  status: v.picklist(NEWS_STATUSES),
});
export type NewsPost = v.InferOutput<typeof NewsPost>;

/** English is needed. A translation left empty is dropped. */
function translatedText(
  maxLength: number,
): v.GenericSchema<
  {en: string; hi?: string | null; gu?: string | null},
  NewsText
> {
  const text = field.text(maxLength);
  return v.pipe(
    v.object({en: text, hi: field.blankable(text), gu: field.blankable(text)}),
    v.transform(({en, hi, gu}) => ({en, ...(gu && {gu}), ...(hi && {hi})})),
  );
}

export const NewsInput = v.object({
  type: v.picklist(NEWS_TYPES),
  title: translatedText(200),
  body: translatedText(10_000),
  pinned: v.optional(v.boolean()),
  /** Left out of a new post, it is for everyone. */
  roles: v.optional(
    v.pipe(
      v.array(v.picklist(ROLES)),
      v.minLength(1),
      v.maxLength(ROLES.length),
      v.transform(chosen => ROLES.filter(role => chosen.includes(role))),
    ),
  ),
  /** Left out of a new post, it is now. A later time holds the post back until then. */
  publishedAt: v.optional(field.instant),
  withdrawn: v.optional(v.boolean()),
});
export type NewsInput = v.InferOutput<typeof NewsInput>;

const NewsQuery = v.object({
  ...searchQuery,
  type: v.optional(v.picklist(NEWS_TYPES)),
  /** For head office: also the posts that are withdrawn or held back. */
  all: v.optional(field.yesNo),
});
export type NewsQuery = v.InferOutput<typeof NewsQuery>;

export const newsEndpoints = {
  list: {
    method: 'GET',
    path: '/news',
    summary: 'List the posts for your role: pinned first, then the newest',
    access: 'signedIn',
    query: NewsQuery,
    response: pageOf(NewsPost),
  },
  get: {
    method: 'GET',
    path: '/news/:id',
    summary: 'Read a post',
    access: 'signedIn',
    params: IdParams,
    response: NewsPost,
  },
  create: {
    method: 'POST',
    path: '/news',
    summary: 'Publish a post',
    access: 'administer',
    idempotent: true,
    body: NewsInput,
    response: NewsPost,
  },
  update: {
    method: 'PATCH',
    path: '/news/:id',
    summary: 'Edit, pin or withdraw a post',
    access: 'administer',
    params: IdParams,
    body: v.partial(NewsInput),
    response: NewsPost,
  },
} as const satisfies Endpoints;
