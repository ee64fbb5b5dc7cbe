import { MAX_CHAT_MESSAGE_LENGTH } from '@dangol/domain';
import { describe, expect, it } from 'vitest';
import { insertMember } from '../../../dev/fixtures/memberFixtures';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import { createChatScenario } from '../../test/createChatScenario';
import { getStore } from '../core/documents';

describe('setChatMessageHidden', () => {
  it('restores a hidden message', async () => {
    const { callAction, staff, insertMessage, listMessages } = await createChatScenario();
    const messageId = await insertMessage('a');
    await callAction(staff, 'setChatMessageHidden', { messageId, isHidden: true });

    await callAction(staff, 'setChatMessageHidden', { messageId, isHidden: false });

    expect(await listMessages()).toMatchObject([{ hidden: false }]);
  });

  it("refuses another store's message", async () => {
    const { context, callAction, insertMessage } = await createChatScenario();
    const messageId = await insertMessage('a');
    const { owner: otherOwner } = await insertStore(context);

    const request = callAction(otherOwner, 'setChatMessageHidden', { messageId, isHidden: true });

    await expect(request).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('setViewerMuted', () => {
  it("refuses another store's member", async () => {
    const { context, callAction, staff } = await createChatScenario();
    const { store: otherStore } = await insertStore(context);
    const member = await insertMember(context, otherStore.id);

    const request = callAction(staff, 'setViewerMuted', { memberId: member.id, isMuted: true });

    await expect(request).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('saveReplyTemplates', () => {
  it('stores trimmed, distinct templates in order', async () => {
    const { context, callAction, staff, store } = await createChatScenario();

    await callAction(staff, 'saveReplyTemplates', { templates: ['감사합니다 ', 'Sold out', '감사합니다'] });

    expect((await getStore(context, store.id)).reply_templates).toEqual(['감사합니다', 'Sold out']);
  });

  it('refuses a template that could not be sent', async () => {
    const { callAction, staff } = await createChatScenario();

    const request = callAction(staff, 'saveReplyTemplates', {
      templates: ['a'.repeat(MAX_CHAT_MESSAGE_LENGTH + 1)],
    });

    await expect(request).rejects.toMatchObject({ code: 'chat_message_too_long' });
  });
});
