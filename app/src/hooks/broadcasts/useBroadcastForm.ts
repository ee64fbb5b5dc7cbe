import {
  listTargetKinds,
  MINUTE_MS,
  SIMULCAST_CHANNEL_KINDS,
  validateBroadcastInput,
  type Broadcast,
  type BroadcastInput,
  type Channel,
  type VideoChannelKind,
} from '@dangol/domain';
import { useForm, type Form } from '../useForm';
import { useFormRequestId } from '../useFormRequestId';
import { useMediaUpload, type MediaUploadState } from '../useMediaUpload';
import { useDocuments } from '../useQuery';
import { useCallSellerAction } from '../useSellerAction';
import { useServerNow } from '../useServerNow';
import { useStrings } from '../useStrings';

const DEFAULT_TIME_STEP_MS = 30 * MINUTE_MS;

type BroadcastFormValues = Omit<BroadcastInput, 'coverUrl'>;

export interface BroadcastFormOptions {
  /** The broadcast being edited, or null for a new one. */
  savedBroadcast: Broadcast | null;
  /** The source of the initial values: the edited or duplicated broadcast. */
  template: Broadcast | null;
  channels: readonly Channel[];
  onSaved: (broadcastId: string) => void;
}

export interface FeaturedProduct {
  id: string;
  /** Empty while the product is loading. */
  name: string;
  imageUrl: string | null;
}

interface BroadcastFormState {
  form: Form<BroadcastFormValues>;
  cover: MediaUploadState;
  featuredProducts: FeaturedProduct[];
  nowMs: number;
}

function listUsableKinds(channels: readonly Channel[]): VideoChannelKind[] {
  return SIMULCAST_CHANNEL_KINDS.filter((kind) =>
    channels.some((channel) => channel.kind === kind && channel.status !== 'disconnected'),
  );
}

function createInitialValues(
  { savedBroadcast, template, channels }: BroadcastFormOptions,
  nowMs: number,
): BroadcastFormValues {
  const nextRoundTimeMs = Math.ceil(nowMs / DEFAULT_TIME_STEP_MS) * DEFAULT_TIME_STEP_MS;
  return {
    title: template?.title ?? '',
    scheduledAt: savedBroadcast?.state === 'scheduled' ? savedBroadcast.scheduled_at : nextRoundTimeMs,
    featuredProductIds: template?.featured_product_ids ?? [],
    videoChannelKinds: listUsableKinds(channels).filter(
      (kind) => !template || listTargetKinds(template).includes(kind),
    ),
  };
}

export function useBroadcastForm(options: BroadcastFormOptions): BroadcastFormState {
  const { savedBroadcast, template, channels, onSaved } = options;
  const strings = useStrings().broadcasts.form;
  const callAction = useCallSellerAction();
  const { requestId } = useFormRequestId();
  const nowMs = useServerNow(MINUTE_MS);
  const cover = useMediaUpload({
    kind: 'cover',
    initialUrls: template?.cover_url ? [template.cover_url] : [],
  });
  const form = useForm({
    initialValues: createInitialValues(options, nowMs),
    validate: (values) => validateBroadcastInput(values, savedBroadcast, nowMs),
    messages: strings.messages,
    errorFields: { broadcast_time_invalid: 'scheduledAt' },
    async onSubmit(values) {
      const input = {
        ...values,
        broadcastId: savedBroadcast?.id ?? null,
        coverUrl: cover.urls[0] ?? null,
        videoChannelKinds: listUsableKinds(channels).filter((kind) =>
          values.videoChannelKinds.includes(kind),
        ),
      };
      const { broadcastId } = await callAction('saveBroadcast', input, { requestId });
      onSaved(broadcastId);
    },
  });

  const productIds = form.values.featuredProductIds;
  const productQuery = useDocuments('products', productIds, { isCached: false });
  const productsById = new Map(productQuery.documents.map((product) => [product.id, product]));
  const missingName = productQuery.isLoading || productQuery.errorMessage ? '' : strings.deletedProduct;
  const featuredProducts = productIds.map((id) => {
    const product = productsById.get(id);
    return { id, name: product?.name ?? missingName, imageUrl: product?.images[0] ?? null };
  });
  return { form, cover, featuredProducts, nowMs };
}
