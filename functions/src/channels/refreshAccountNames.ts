import { ACCOUNT_NAME_REFRESH_INTERVAL_MS, DAY_MS, type Channel } from '@dangol/domain';
import { PlatformError } from '../adapters/social/platformError';
import { findDocument, getCollection, listDocuments } from '../core/documents';
import { processIndependently, SCHEDULED_JOB_PAGE_SIZE } from '../core/scheduledJob';
import type { ServerContext } from '../core/serverContext';
import { callPlatform } from './credentials';

const RETRY_INTERVAL_MS = DAY_MS;

async function readYouTubeName(context: ServerContext, storeId: string): Promise<string | null> {
  try {
    return await callPlatform(
      context,
      storeId,
      'video_a',
      async (platform, session) => (await platform.readAccountName?.(session)) ?? null,
    );
  } catch (error) {
    if (error instanceof PlatformError) return null;
    throw error;
  }
}

async function refreshAccountName(context: ServerContext, channel: Channel): Promise<void> {
  const accountName = await readYouTubeName(context, channel.store_id);
  await context.firestore.runTransaction(async (transaction) => {
    const currentChannel = await findDocument(context, 'channels', channel.id, transaction);
    // The owner reconnected or disconnected the channel during the request.
    if (currentChannel?.account_name_due_at !== channel.account_name_due_at) return;
    const intervalMs = accountName === null ? RETRY_INTERVAL_MS : ACCOUNT_NAME_REFRESH_INTERVAL_MS;
    transaction.update(getCollection(context, 'channels').doc(channel.id), {
      account_name: accountName,
      account_name_due_at: context.clock.getNowMs() + intervalMs,
    });
  });
}

/** Replaces each due YouTube channel name, and deletes one that the platform does not return. */
export async function refreshAccountNames(context: ServerContext): Promise<void> {
  const dueChannels = await listDocuments(
    getCollection(context, 'channels')
      .where('account_name_due_at', '<=', context.clock.getNowMs())
      .limit(SCHEDULED_JOB_PAGE_SIZE),
  );
  await processIndependently(dueChannels, (channel) => refreshAccountName(context, channel));
}
