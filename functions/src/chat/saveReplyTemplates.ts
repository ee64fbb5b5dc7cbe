import type { ChatActions, EmptyObject } from '@dangol/domain';
import { getCollection } from '../core/documents';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { requireChatBody } from './requireChatBody';

/** An empty list restores the app's localized defaults. */
export async function saveReplyTemplates(
  context: ServerContext,
  caller: StaffCaller,
  { templates }: ChatActions['saveReplyTemplates']['input'],
): Promise<EmptyObject> {
  const distinctTemplates = [...new Set(templates.map(requireChatBody))];
  await getCollection(context, 'stores').doc(caller.storeId).update({ reply_templates: distinctTemplates });
  return {};
}
