import {
  getStaffMemberId,
  MAX_REQUEST_BODY_BYTES,
  type SellerResponse,
  type StaffMember,
  type StaffRole,
} from '@dangol/domain';
import { z } from 'zod';
import { SELLER_ACTIONS } from '../sellerActions';
import { findDocument } from './documents';
import { deriveDocumentId } from './identifiers';
import { documentIdSchema, parseInput } from './parseInput';
import { RequestError } from './requestError';
import type { AuthenticatedUser, SellerAction } from './sellerAction';
import type { ServerContext } from './serverContext';

const sellerRequestSchema = z.object({
  action: z.string().max(100),
  storeId: documentIdSchema.nullable(),
  requestId: z.string().min(8).max(100),
  input: z.unknown(),
});

export interface RequestOrigin {
  user: AuthenticatedUser | null;
  ipAddress: string;
  bodyBytes: number;
}

// Each entry's schema produces the input of its own `run`, a pairing that a lookup by name cannot express.
const actionsByName = new Map(Object.entries(SELLER_ACTIONS) as [string, SellerAction<unknown, unknown>][]);

async function requireStaffMember(
  context: ServerContext,
  storeId: string | null,
  userId: string,
  requiredRole: StaffRole,
): Promise<StaffMember> {
  const staffMember =
    storeId === null ? null : await findDocument(context, 'staff_members', getStaffMemberId(storeId, userId));
  if (staffMember?.accepted && (requiredRole === 'staff' || staffMember.role === 'owner')) return staffMember;
  throw new RequestError(
    'forbidden',
    `Caller lacks the required role: storeId=${storeId}, userId=${userId}, requiredRole=${requiredRole}`,
  );
}

async function runSellerAction(
  context: ServerContext,
  origin: RequestOrigin,
  request: z.infer<typeof sellerRequestSchema>,
): Promise<unknown> {
  const action = actionsByName.get(request.action);
  if (!action) throw new RequestError('invalid_request', `Unknown action: action=${request.action}`);
  if (action.requiredRole === 'anonymous') {
    return action.run(context, { ipAddress: origin.ipAddress }, parseInput(action.schema, request.input));
  }

  const { user } = origin;
  if (!user) throw new RequestError('unauthenticated', `Action requires sign-in: action=${request.action}`);
  const idempotencyKey = deriveDocumentId(
    request.storeId ?? '',
    user.userId,
    request.action,
    request.requestId,
  );
  if (action.requiredRole === 'signed_in') {
    return action.run(context, { ...user, idempotencyKey }, parseInput(action.schema, request.input));
  }

  const staffMember = await requireStaffMember(context, request.storeId, user.userId, action.requiredRole);
  const caller = {
    ...user,
    idempotencyKey,
    storeId: staffMember.store_id,
    role: staffMember.role,
    staffName: staffMember.display_name,
  };
  return action.run(context, caller, parseInput(action.schema, request.input));
}

/** Checks the caller's role, validates the input and runs the named action. Throws RequestError on refusal. */
export async function runSellerRequest(
  context: ServerContext,
  origin: RequestOrigin,
  rawRequest: unknown,
): Promise<SellerResponse> {
  if (origin.bodyBytes > MAX_REQUEST_BODY_BYTES) {
    throw new RequestError(
      'invalid_request',
      `Request body is too large: bodyBytes=${origin.bodyBytes}, maxBytes=${MAX_REQUEST_BODY_BYTES}`,
    );
  }
  const output = await runSellerAction(context, origin, parseInput(sellerRequestSchema, rawRequest));
  return { output, serverTimeMs: context.clock.getNowMs() };
}
