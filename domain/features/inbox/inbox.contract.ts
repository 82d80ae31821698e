import * as v from 'valibot';
import {Done, IdParams, type Endpoints} from '../../http/endpoint';
import {pageOf, pageQuery} from '../../http/paging';
import {NOTICE_TARGETS, type NoticeKind} from './inbox.terms';

export const Notice = v.object({
  id: v.string(),
  kind: v.picklist(Object.keys(NOTICE_TARGETS) as NoticeKind[]),
  label: v.string(),
  targetId: v.nullable(v.string()),
  createdAt: v.string(),
  readAt: v.nullable(v.string()),
});
export type Notice = v.InferOutput<typeof Notice>;

export const inboxEndpoints = {
  list: {
    method: 'GET',
    path: '/inbox',
    summary: 'List your inbox, newest first',
    access: 'signedIn',
    query: v.object(pageQuery),
    response: v.object({...pageOf(Notice).entries, unread: v.number()}),
  },
  markRead: {
    method: 'POST',
    path: '/inbox/:id/read',
    summary: 'Mark one entry as read',
    access: 'signedIn',
    params: IdParams,
    response: Notice,
  },
  markAllRead: {
    method: 'POST',
    path: '/inbox/read',
    summary: 'Mark your whole inbox as read',
    access: 'signedIn',
    response: Done,
  },
} as const satisfies Endpoints;
