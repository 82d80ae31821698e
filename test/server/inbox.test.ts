import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {createComplaintAt} from '../support/complaints';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
after(server.stop);
const ho = await server.createUser('ho');
const station = await server.createUser('ss');

async function createCustomerWithNotices() {
  const customer = await server.createUser('customer');
  const complaint = await createComplaintAt(server, 'accepted', {
    ho,
    station,
    raiser: customer,
  });
  const {items: notices} = await ok(customer.get('/inbox'));
  return {customer, complaint, notices};
}

test('the inbox lists the steps of a complaint, newest first', async () => {
  const {complaint, notices} = await createCustomerWithNotices();
  assert.deepEqual(
    notices.map(({kind, label, targetId}) => [kind, label, targetId]),
    [
      ['complaint_accepted', complaint.number, complaint.id],
      ['complaint_assigned', complaint.number, complaint.id],
    ],
  );
});

test('a user gets no notice of their own action', async () => {
  const {complaint} = await createCustomerWithNotices();
  const {items} = await ok(station.get('/inbox'));
  assert.deepEqual(
    items
      .filter(notice => notice.targetId === complaint.id)
      .map(notice => notice.kind),
    ['complaint_assigned'],
  );
});

test('marking one notice as read lowers the unread count by one', async () => {
  const {customer, notices} = await createCustomerWithNotices();
  await ok(customer.post(`/inbox/${notices[0].id}/read`));
  assert.equal((await ok(customer.get('/inbox'))).unread, 1);
  assert.equal((await ok(customer.get('/home'))).unreadCount, 1);
});

test("marking all as read changes only the caller's inbox", async () => {
  const first = await createCustomerWithNotices();
  const second = await createCustomerWithNotices();
  await ok(first.customer.post('/inbox/read'));
  assert.equal((await ok(first.customer.get('/inbox'))).unread, 0);
  assert.equal((await ok(second.customer.get('/inbox'))).unread, 2);
});

test("another user's notice returns 404", async () => {
  const {notices} = await createCustomerWithNotices();
  await refused(station.post(`/inbox/${notices[0].id}/read`), 404, 'not_found');
});
