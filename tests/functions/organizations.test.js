import countBy from 'lodash/countBy';
import times from 'lodash/times';

import { getAdminClient } from '../../dev/seed/adminClient.mjs';
import { parseOrganizationOptions } from '../../functions/scripts/organizations/saveOrganization';
import { inviteMember } from '../../functions/src/organizations/invitations';
import { createEmail } from '../support/accounts.mjs';
import { KNEE_CARD } from '../support/fixtures.mjs';
import { collectOutcomes, createCaller } from '../support/functions.mjs';
import { listMessages } from '../support/inbox.mjs';
import { createOrganization } from '../support/organizations.mjs';

let admin;

beforeEach(async () => {
  admin = await createOrganization(2);
});

test('only one of 20 racing invitations gets the last seat', async () => {
  const profile = await admin.readProfile();
  // The handler is called directly, because the emulator runs requests one at a time.
  const sendInvitation = () =>
    inviteMember(getAdminClient(), { input: { email: createEmail() }, profile });

  const outcomes = await collectOutcomes(times(20, sendInvitation));

  expect(countBy(outcomes)).toEqual({ ok: 1, 'seat-limit-reached': 19 });
});

describe('an open invitation', () => {
  const acceptAs = (user) => user.callFunction('acceptInvitation', { orgId: admin.orgId });
  let invitee;

  beforeEach(async () => {
    invitee = await createCaller();
    await admin.inviteMember(invitee.email);
  });

  function expireInvitation() {
    const invitations = [{ email: invitee.email, expiresAt: new Date() }];
    return getAdminClient().firestore.doc(`organizations/${admin.orgId}`).update({ invitations });
  }

  test('holds a seat', async () => {
    await expect(admin.inviteMember(createEmail())).rejects.toThrow('Seat limit reached');
  });

  test('is e-mailed again on a resend, without needing another seat', async () => {
    await admin.inviteMember(invitee.email);

    expect(await listMessages(invitee.email)).toHaveLength(2);
  });

  test('expires after 14 days', async () => {
    const { organization } = await admin.callFunction('getMembership');

    expect((organization.seats.invitations[0].expiresAt - Date.now()) / 86_400_000).toBeCloseTo(14);
  });

  test('cannot be accepted once expired', async () => {
    await expireInvitation();

    await expect(acceptAs(invitee)).rejects.toMatchObject({ reason: 'invitation-not-found' });
  });

  test('cannot be accepted by someone else', async () => {
    await expect(acceptAs(await createCaller())).rejects.toMatchObject({
      reason: 'invitation-not-found',
    });
  });

  test.each([
    ['revoked', () => admin.callFunction('revokeInvitation', { email: invitee.email })],
    ['declined', () => invitee.callFunction('declineInvitation', { orgId: admin.orgId })],
    ['expired', expireInvitation],
  ])('frees its seat when %s', async (_name, endInvitation) => {
    await endInvitation();

    await expect(admin.inviteMember(createEmail())).resolves.toEqual({});
  });
});

describe('a member', () => {
  let member;

  beforeEach(async () => {
    member = await admin.addMember({ procedures: [KNEE_CARD] });
  });

  test.each([
    ['leaves', () => member.callFunction('leaveOrganization')],
    ['is removed', () => admin.callFunction('removeMember', { memberId: member.uid })],
  ])('who %s gives up the seat and keeps every card', async (_name, endMembership) => {
    await endMembership();

    expect((await admin.readOrganization()).memberIds).toEqual([admin.uid]);
    expect(await member.listRecords('procedures')).toHaveLength(1);
  });

  test('cannot invite', async () => {
    await expect(
      member.callFunction('inviteMember', { email: createEmail() }),
    ).rejects.toMatchObject({ reason: 'not-an-administrator' });
  });

  test('does not see the other members', async () => {
    expect((await member.callFunction('getMembership')).organization).toEqual({
      name: 'Mercy General',
      type: 'hospital',
      seats: null,
    });
  });

  test('cannot be removed by another organization’s administrator', async () => {
    const otherAdmin = await createOrganization();

    await otherAdmin.callFunction('removeMember', { memberId: member.uid });

    expect((await member.readProfile()).orgId).toBe(admin.orgId);
  });

  test('replaces the administrator when the operator appoints them', async () => {
    await admin.updateOrganization({ admin: member.email });

    expect([(await member.readProfile()).role, (await admin.readProfile()).role]).toEqual([
      'orgAdmin',
      'member',
    ]);
  });

  test('keeps the operator from lowering the limit below the seats in use', async () => {
    await expect(admin.updateOrganization({ seats: 1 })).rejects.toThrow('at least the 2 in use');
  });
});

test('the operator command names an invalid option', () => {
  const values = {
    id: 'mercy',
    name: 'Mercy',
    type: 'school',
    seats: '5',
    admin: 'dana@example.com',
  };

  expect(() => parseOrganizationOptions(values)).toThrow(/^--type/);
});
